import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  onPress?: () => void;
  /** Pass false for content that reaches the card's edges. */
  padded?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({ onPress, padded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, padded && styles.padded, style];
  return onPress ? (
    <Touchable {...props} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: spacing.md + 2 },
}));
