import type { ViewProps } from 'react-native';

import { DISABLED_OPACITY, radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
  onLayout?: ViewProps['onLayout'];
};

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  trailingIcon,
  disabled,
  accessibilityLabel = label,
  onLayout,
}: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'onFill' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={selected}
      disabled={disabled}
      hitSlop={spacing.xs}
      onLayout={onLayout}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text
        variant="secondary"
        color={color}
        weight={selected ? 'semibold' : 'regular'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={14} color={selected ? 'onFill' : 'textMuted'} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    maxWidth: 280,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
}));
