import { useState } from 'react';

import type { Schemas } from '@/lib/api/client';
import { MAX_BULK_APPROVAL_COUNT } from '@/lib/api/moderation';

type QueueItem = Schemas['ModerationQueueItem'];

export type CommentSelection = ReturnType<typeof useCommentSelection>;

/** Includes the version, so that a comment which is edited after it was ticked loses its tick. */
function getVersionKey({ targetId, contentVersion }: QueueItem): string {
  return `${targetId}:${contentVersion}`;
}

function isFlagged({ flags }: QueueItem): boolean {
  return flags.keywordMatches.length > 0 || flags.hasDuplicateText;
}

/** Tracks which of the loaded `comments` are ticked for bulk approval. */
export function useCommentSelection(comments: readonly QueueItem[]) {
  const [selectedKeys, setSelectedKeys] = useState<readonly string[]>([]);
  const candidates = comments.filter((comment) => comment.canDecide);
  const isSelected = (comment: QueueItem) => selectedKeys.includes(getVersionKey(comment));
  const selectedComments = candidates.filter(isSelected);

  return {
    selectedComments,
    flaggedCount: selectedComments.filter(isFlagged).length,
    hasCandidates: candidates.length > 0,
    isFull: selectedComments.length >= Math.min(candidates.length, MAX_BULK_APPROVAL_COUNT),
    isSelected,
    setSelected(comment: QueueItem, shouldSelect: boolean) {
      const key = getVersionKey(comment);
      setSelectedKeys((keys) =>
        shouldSelect ? [...keys, key] : keys.filter((other) => other !== key),
      );
    },
    setAllSelected(shouldSelect: boolean) {
      setSelectedKeys(
        shouldSelect ? candidates.slice(0, MAX_BULK_APPROVAL_COUNT).map(getVersionKey) : [],
      );
    },
  };
}
