import { Screen } from '@/components/layout/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';

export function LoadingScreen() {
  return (
    <Screen scroll>
      <SkeletonRows />
    </Screen>
  );
}
