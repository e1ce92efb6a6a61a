import { useState } from 'react';

import { showErrorToast, showToast } from '@/components/overlay/toast';
import { useListShiftGuard } from '@/hooks/useListShiftGuard';

/** Runs a one-tap action, such as an approval, on one of `cards`, and tracks which wait for the server. */
export function useOneTapAction(
  cards: readonly { targetId: string }[] | undefined,
  successMessage: string,
) {
  const [pendingIds, setPendingIds] = useState<readonly string[]>([]);
  const hasJustShifted = useListShiftGuard(cards?.map((card) => card.targetId));

  async function runAction(targetId: string, submit: () => Promise<unknown>) {
    if (hasJustShifted()) return;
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
