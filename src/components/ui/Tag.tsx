import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import type { IconName } from './Icon';
import { Text } from './Text';

type TagProps = {
  label: string;
  /** `overlay` is for use over a photo. */
  tone?: Tone | 'overlay';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
};

export function Tag({ label, tone = 'neutral', icon, style }: TagProps) {
  const { colors, tones } = useTheme();
  const { foreground, background } =
    tone === 'overlay' ? { foreground: colors.onFill, background: colors.scrim } : tones[tone];
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.tag, { backgroundColor: background }]}>
        {icon && <Ionicons name={icon} size={12} color={foreground} aria-hidden />}
        <Text
          variant="caption"
          weight="semibold"
          numberOfLines={1}
          style={[styles.label, { color: foreground }]}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the tag at its natural size in both rows and columns.
  container: { flexDirection: 'row', alignItems: 'flex-start' },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1 },
});
