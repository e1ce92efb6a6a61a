import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/constants/theme';

export function DetailSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={240} borderRadius={radius.card} />
      <Skeleton width="42%" height={30} />
      <Skeleton width="80%" height={22} />
      <Skeleton width="34%" height={12} />
      <Skeleton />
      <Skeleton />
      <Skeleton width="62%" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
