import { View, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radius, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  /** `overlay` is for use over a photo. */
  variant?: 'plain' | 'overlay' | 'filled';
  color?: ColorName;
  size?: number;
  badgeCount?: number;
  selected?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'plain' ? 'text' : 'onFill',
  size = variant === 'plain' ? 24 : 22,
  badgeCount = 0,
  selected,
  disabled,
  style,
  testID,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled, style]}
      testID={testID}
    >
      <View style={[styles.circle, variant !== 'plain' && styles[variant]]}>
        <Icon name={icon} size={size} color={color} />
      </View>
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  overlay: { backgroundColor: colors.scrim },
  filled: { backgroundColor: colors.accentFill },
  disabled: { opacity: DISABLED_OPACITY },
  badge: { position: 'absolute', top: 3, right: 2 },
}));
