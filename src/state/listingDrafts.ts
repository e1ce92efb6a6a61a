import type { ListingFormValues } from '@/lib/listingForm';

import { createAccountStore } from './accountStore';

export type ListingDraft = {
  /** For a new listing, the idempotency key of its submission. For an edit, the listing's ID. */
  id: string;
  /** Present for an edit: the contentVersion that it started from. */
  editedVersion?: number;
  values: ListingFormValues;
  savedAt: string;
};

/** Most recently saved first. */
const draftStore = createAccountStore<ListingDraft[]>('listing-drafts', []);

export function useListingDrafts(): ListingDraft[] {
  return draftStore.useValue()[0];
}

export function findListingDraft(draftId: string | undefined): ListingDraft | undefined {
  return draftStore.getValue().find((draft) => draft.id === draftId);
}

/** Writes drafts without subscribing to them. */
export function useListingDraftWriter() {
  const setDrafts = draftStore.useSetValue();
  return {
    saveDraft: (draft: Omit<ListingDraft, 'savedAt'>) =>
      setDrafts((drafts) => [
        { ...draft, savedAt: new Date().toISOString() },
        ...drafts.filter(({ id }) => id !== draft.id),
      ]),
    deleteDraft: (draftId: string) =>
      setDrafts((drafts) => drafts.filter(({ id }) => id !== draftId)),
  };
}
