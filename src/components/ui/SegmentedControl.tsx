import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { formatChoiceLabel, type Choice } from './ChipRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

type SegmentedControlProps<Value> = {
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="secondary"
              weight="semibold"
              align="center"
              color={isSelected ? 'onFill' : 'textMuted'}
            >
              {formatChoiceLabel(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 38,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.card - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.accentFill },
}));
