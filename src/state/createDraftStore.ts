import { createAccountStore } from './accountStore';

export type Draft<Values> = {
  /** For new content, the idempotency key of its submission. For an edit, the content's ID. */
  id: string;
  /** Present for an edit: the contentVersion that it started from. */
  editedVersion?: number;
  values: Values;
  savedAt: string;
};

export type DraftWriter<Values> = {
  saveDraft: (draft: Omit<Draft<Values>, 'savedAt'>) => void;
  deleteDraft: (draftId: string) => void;
};

/** Creates a persisted, per-account list of form drafts, most recently saved first. */
export function createDraftStore<Values>(name: string) {
  const store = createAccountStore<Draft<Values>[]>(name, []);

  function useDrafts(): Draft<Values>[] {
    return store.useValue()[0];
  }

  function findDraft(draftId: string | undefined): Draft<Values> | undefined {
    return store.getValue().find((draft) => draft.id === draftId);
  }

  /** Writes drafts without subscribing to them. */
  function useDraftWriter(): DraftWriter<Values> {
    const setDrafts = store.useSetValue();
    return {
      saveDraft: (draft) =>
        setDrafts((drafts) => [
          { ...draft, savedAt: new Date().toISOString() },
          ...drafts.filter(({ id }) => id !== draft.id),
        ]),
      deleteDraft: (draftId) => setDrafts((drafts) => drafts.filter(({ id }) => id !== draftId)),
    };
  }

  return { useDrafts, findDraft, useDraftWriter };
}
