import { useCallback, useLayoutEffect, useRef } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/timing';

/**
 * When a card leaves a list, the next one moves under the finger, where the second half of a double
 * tap would hit it unread. The result tells whether one of `cardIds` has moved that recently.
 */
export function useListShiftGuard(cardIds: readonly string[] = []): () => boolean {
  const previousIds = useRef(cardIds);
  const lastShiftTime = useRef(0);

  useLayoutEffect(() => {
    const hasShifted = previousIds.current.some((id, index) => cardIds[index] !== id);
    if (hasShifted) lastShiftTime.current = Date.now();
    previousIds.current = cardIds;
  }, [cardIds]);

  return useCallback(() => Date.now() - lastShiftTime.current < DOUBLE_TAP_INTERVAL_MS, []);
}
