import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** An unread or waiting count. Renders nothing for zero. */
export function Badge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text numeric color="onFill" maxFontSizeMultiplier={1.2} style={styles.count}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.dangerFill,
  },
  count: { fontSize: 11, lineHeight: 18 },
}));
