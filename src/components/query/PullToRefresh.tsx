import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { clearImageFailures } from '@/components/media/imageFailures';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/hooks/useTheme';

type PullToRefreshProps = Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> & {
  onRefresh: () => Promise<unknown>;
};

/** A scroll view's `refreshControl`. It spins only for a pull, not for a background refetch. */
export function PullToRefresh({ onRefresh, ...scrollViewProps }: PullToRefreshProps) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    clearImageFailures();
    setIsRefreshing(true);
    try {
      // An offline refetch is paused and would not settle until the device reconnects.
      await (isOnline ? onRefresh() : undefined);
    } finally {
      setIsRefreshing(false);
    }
  }

  // On Android the scroll view clones this element and passes itself as `children`.
  return (
    <RefreshControl
      {...scrollViewProps}
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshContent}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
