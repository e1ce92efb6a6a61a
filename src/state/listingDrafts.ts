import type { ListingFormValues } from '@/lib/listingForm';

import { createDraftStore, type Draft } from './createDraftStore';

export type ListingDraft = Draft<ListingFormValues>;

export const {
  useDrafts: useListingDrafts,
  findDraft: findListingDraft,
  useDraftWriter: useListingDraftWriter,
} = createDraftStore<ListingFormValues>('listing-drafts');
