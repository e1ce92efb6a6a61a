import { useEffect } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Keeps the screen awake while mounted, and rings while `hasWaitingOrder` holds. */
export function useOrderAlert(hasWaitingOrder: boolean): void {
  const { orderAlert } = useAdapters();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  // Offline or in the background the queue is not updated, so the ringing could never end.
  const shouldRing = hasWaitingOrder && isOnline && isForeground;

  useEffect(() => orderAlert.keepScreenAwake(), [orderAlert]);
  useEffect(() => (shouldRing ? orderAlert.startRinging() : undefined), [orderAlert, shouldRing]);
}
