import type { DraftImage } from '@/lib/draftImages';

import { createAccountStore } from './accountStore';

export type PostDraft = { text: string; images: DraftImage[]; idempotencyKey: string };
export type CommentDraft = { text: string; idempotencyKey: string };

/** The key of the draft of a post that does not exist yet. Other drafts use the post's ID. */
export const NEW_POST_KEY = 'new';

function createDraftHook<Draft>(name: string) {
  const store = createAccountStore<Partial<Record<string, Draft>>>(name, {});

  /** Writing undefined deletes the draft. */
  return function useDraft(key: string) {
    const [drafts, setDrafts] = store.useValue();
    function setDraft(draft: Draft | undefined, targetKey = key) {
      setDrafts(({ [targetKey]: _replaced, ...others }) =>
        draft ? { ...others, [targetKey]: draft } : others,
      );
    }
    return [drafts[key], setDraft] as const;
  };
}

export const usePostDraft = createDraftHook<PostDraft>('news-post-drafts');
export const useCommentDraft = createDraftHook<CommentDraft>('news-comment-drafts');
