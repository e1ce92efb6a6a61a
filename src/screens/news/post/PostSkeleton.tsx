import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/constants/theme';

export function PostSkeleton({ count = 3 }: { count?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.row}>
            <Skeleton width={40} height={40} borderRadius={radius.full} />
            <View style={styles.author}>
              <Skeleton width="36%" />
              <Skeleton width="20%" height={10} />
            </View>
          </View>
          <Skeleton />
          <Skeleton width="64%" />
          <View style={styles.row}>
            {[0, 1, 2].map((column) => (
              <Skeleton key={column} height={100} style={styles.image} />
            ))}
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  author: { flex: 1, gap: spacing.sm },
  image: { flex: 1 },
});
