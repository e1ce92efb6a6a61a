import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/constants/theme';

export function ChatSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width="55%" height={44} borderRadius={radius.card} style={styles.question} />
      <Skeleton width="82%" height={128} borderRadius={radius.card} />
      <Skeleton width="40%" height={44} borderRadius={radius.card} style={styles.question} />
      <Skeleton width="82%" height={92} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  question: { alignSelf: 'flex-end' },
});
