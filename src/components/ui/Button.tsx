import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, radius, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accentFill', foreground: 'onFill' },
  secondary: { background: 'surfaceRaised', foreground: 'text' },
  tinted: { background: 'accentSoft', foreground: 'accent' },
  danger: { background: 'surfaceRaised', foreground: 'danger' },
  destructive: { background: 'dangerFill', foreground: 'onFill' },
  text: { background: 'transparent', foreground: 'accent' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows progress and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      {...props}
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      hitSlop={isSmall ? spacing.xs : 0}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
      {!loading && icon && <Icon name={icon} size={isSmall ? 16 : 18} color={foreground} />}
      <Text
        variant={isSmall ? 'secondary' : 'body'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  regular: {
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  small: {
    minHeight: 36,
    minWidth: 60,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: 10,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
