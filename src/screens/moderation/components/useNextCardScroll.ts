import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';

/**
 * A long card is decided from its bottom. At the same scroll offset, the start of the card that
 * replaces it would be above the viewport, and its buttons could be pressed with its text unread.
 */
export function useNextCardScroll<Card>() {
  const listRef = useRef<FlashListRef<Card>>(null);

  /** Runs `removeCard`, then scrolls to the start of the card that replaces the one at `index`. */
  async function removeAndScroll(index: number, removeCard: () => Promise<unknown>) {
    const cardOffset = listRef.current?.getLayout(index)?.y;
    await removeCard();
    const list = listRef.current;
    if (list && cardOffset !== undefined && cardOffset < list.getAbsoluteLastScrollOffset())
      list.scrollToOffset({ offset: cardOffset, animated: false });
  }

  return { listRef, removeAndScroll };
}
