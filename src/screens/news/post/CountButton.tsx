import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, type ColorName } from '@/constants/theme';

type CountButtonProps = {
  icon: IconName;
  color?: ColorName;
  count: number;
  /** Shown instead of a count of zero. */
  zeroText: string;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
};

export function CountButton({
  icon,
  color = 'textMuted',
  count,
  zeroText,
  label,
  onPress,
}: CountButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={20} color={color} />
      <Text variant="secondary" color={color} numeric={count > 0}>
        {count > 0 ? count : zeroText}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: 60,
    minHeight: MIN_TOUCH_SIZE,
  },
});
