import { Switch as NativeSwitch } from 'react-native';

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
      aria-label={label}
      accessibilityState={{ checked: props.value }}
      thumbColor={colors.onFill}
      trackColor={{ false: colors.textMuted, true: colors.accentFill }}
    />
  );
}
