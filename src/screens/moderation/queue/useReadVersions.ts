import { useLayoutEffect, useRef } from 'react';

import type { Schemas } from '@/lib/api/client';

type QueueItem = Schemas['ModerationQueueItem'];

/**
 * A live update can replace a card's text after the moderator has read it. The returned function gives the
 * version that the card first showed, so that the server refuses the approval; a second call gives the current one.
 */
export function useReadVersions(items: readonly QueueItem[] | undefined) {
  const versionsById = useRef(new Map<string, number>());

  useLayoutEffect(() => {
    const previous = versionsById.current;
    versionsById.current = new Map(
      items?.map(({ targetId, contentVersion }) => [
        targetId,
        previous.get(targetId) ?? contentVersion,
      ]),
    );
  }, [items]);

  return function takeReadVersion({ targetId, contentVersion }: QueueItem): number {
    const readVersion = versionsById.current.get(targetId) ?? contentVersion;
    // Without an entry, the version that the refusal reloads counts as the first one shown.
    versionsById.current.delete(targetId);
    return readVersion;
  };
}
