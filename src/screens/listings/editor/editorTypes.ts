import type { UseFormReturn } from 'react-hook-form';

import type { ListingInput } from '@/lib/api/listings';
import type { ListingFormValues } from '@/lib/listingForm';
import type { ListingDraft } from '@/state/listingDrafts';

/** What the editor starts from: a saved draft, an existing listing or empty values. */
export type EditorDraft = Omit<ListingDraft, 'savedAt'>;

export type ListingFormMethods = UseFormReturn<ListingFormValues, unknown, ListingInput>;
