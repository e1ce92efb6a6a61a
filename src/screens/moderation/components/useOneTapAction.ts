import { useRef, useState } from 'react';

import { showErrorToast, showToast } from '@/components/overlay/toast';

/** A handled card leaves and the next takes its position, where the second half of a double tap would hit it unread. */
const COOLDOWN_MS = 400;

/** Runs a card's one-tap action, such as an approval, and tracks which cards are waiting for the server. */
export function useOneTapAction(successMessage: string) {
  const [pendingIds, setPendingIds] = useState<readonly string[]>([]);
  const lastSuccessTime = useRef(0);

  async function runAction(targetId: string, submit: () => Promise<unknown>) {
    if (Date.now() - lastSuccessTime.current < COOLDOWN_MS) return;
    setPendingIds((ids) => [...ids, targetId]);
    try {
      await submit();
      lastSuccessTime.current = Date.now();
      showToast(successMessage);
    } catch (error) {
      showErrorToast(error);
    }
    setPendingIds((ids) => ids.filter((id) => id !== targetId));
  }

  return { pendingIds, runAction };
}
