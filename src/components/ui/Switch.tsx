import { Switch as NativeSwitch, StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

type SwitchProps = {
  value: boolean;
  onValueChange: (value: boolean) => void;
  /** The accessibility label. */
  label: string;
  disabled?: boolean;
};

export function Switch({ label, ...props }: SwitchProps) {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      {...props}
      accessible
      // The native Switch ignores `aria-label`.
      accessibilityLabel={label}
      accessibilityState={{ checked: props.value }}
      thumbColor={colors.onFill}
      trackColor={{ false: colors.textMuted, true: colors.accentFill }}
      style={styles.switch}
    />
  );
}

// iOS aligns a switch to the start of its row by default.
const styles = StyleSheet.create({ switch: { alignSelf: 'center' } });
