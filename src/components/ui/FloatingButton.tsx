import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** The bottom padding that keeps the end of a list clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

type FloatingButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
};

export function FloatingButton({ label, onPress, icon = 'add', disabled }: FloatingButtonProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        disabled ? styles.disabled : styles.enabled,
        { bottom: insets.bottom + spacing.lg },
      ]}
    >
      <Icon name={icon} size={30} color={disabled ? 'textMuted' : 'onFill'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  enabled: { backgroundColor: colors.accentFill, boxShadow: `0 6px 16px ${colors.shadow}` },
  disabled: { backgroundColor: colors.border },
}));
