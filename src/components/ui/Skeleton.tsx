import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Card } from './Card';

type SkeletonProps = {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

/** One block of a loading layout. */
export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radius.tag,
  style,
  testID,
}: SkeletonProps) {
  const { colors, isDark } = useTheme();
  // In the light theme surfaceRaised barely differs from the screen's background.
  const backgroundColor = isDark ? colors.surfaceRaised : colors.border;
  return <View testID={testID} style={[{ width, height, borderRadius, backgroundColor }, style]} />;
}

/** Announces its blocks to screen readers as one loading indicator. */
export function SkeletonGroup({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation('common');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.group, style]}
    >
      {children}
    </View>
  );
}

/** Loading cards with an optional leading image and three lines of text. */
export function SkeletonRows({
  count = 5,
  imageSize = 60,
}: {
  count?: number;
  imageSize?: number;
}) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.row}>
          {imageSize > 0 && (
            <Skeleton width={imageSize} height={imageSize} borderRadius={radius.card} />
          )}
          <View style={styles.lines}>
            <Skeleton width="72%" height={16} />
            <Skeleton width="46%" height={12} />
            <Skeleton width="30%" height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: 10 },
});
