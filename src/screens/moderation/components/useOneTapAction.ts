import { useLayoutEffect, useRef, useState } from 'react';

import { showErrorToast, showToast } from '@/components/overlay/toast';

/** When a card leaves, the next one moves under the finger, where a tap meant for the first would hit it unread. */
const COOLDOWN_MS = 400;

/** Runs a one-tap action, such as an approval, on one of `cards`, and tracks which wait for the server. */
export function useOneTapAction(
  cards: readonly { targetId: string }[] | undefined,
  successMessage: string,
) {
  const [pendingIds, setPendingIds] = useState<readonly string[]>([]);
  const previousCards = useRef(cards);
  const lastShiftTime = useRef(0);

  useLayoutEffect(() => {
    const hasShifted = previousCards.current?.some(
      ({ targetId }, index) => cards?.[index]?.targetId !== targetId,
    );
    if (hasShifted) lastShiftTime.current = Date.now();
    previousCards.current = cards;
  }, [cards]);

  async function runAction(targetId: string, submit: () => Promise<unknown>) {
    if (Date.now() - lastShiftTime.current < COOLDOWN_MS) return;
    setPendingIds((ids) => [...ids, targetId]);
    try {
      await submit();
      showToast(successMessage);
    } catch (error) {
      showErrorToast(error);
    }
    setPendingIds((ids) => ids.filter((id) => id !== targetId));
  }

  return { pendingIds, runAction };
}
