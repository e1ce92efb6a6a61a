import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/constants/theme';

export function OrderCardSkeleton() {
  return (
    <SkeletonGroup>
      {[0, 1, 2].map((index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width="40%" height={28} />
          <Skeleton width="75%" />
          <Skeleton width="55%" />
          <Skeleton width="65%" />
          <Skeleton height={48} borderRadius={radius.card} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
