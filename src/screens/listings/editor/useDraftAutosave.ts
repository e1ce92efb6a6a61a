import { useEffect, useEffectEvent, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';

import type { Listing, ListingInput } from '@/lib/api/listings';
import { hasUnsavedWork, type ListingFormValues } from '@/lib/listingForm';
import { useListingDraftWriter, type ListingDraft } from '@/state/listingDrafts';

const AUTOSAVE_DELAY_MS = 400;

export type EditorDraft = Omit<ListingDraft, 'savedAt'>;
export type ListingFormMethods = UseFormReturn<ListingFormValues, unknown, ListingInput>;

/** Saves the form shortly after each change, and at once when the screen or the app is left. */
export function useDraftAutosave(
  form: ListingFormMethods,
  draft: EditorDraft,
  editedListing: Listing | undefined,
) {
  const { saveDraft, deleteDraft } = useListingDraftWriter();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isFinished = useRef(false);

  function saveNow() {
    clearTimeout(timer.current);
    timer.current = undefined;
    if (isFinished.current) return;
    const values = form.getValues();
    if (hasUnsavedWork(values, editedListing))
      saveDraft({ id: draft.id, editedVersion: draft.editedVersion, values });
    else deleteDraft(draft.id);
  }

  const savePendingChange = useEffectEvent(() => {
    if (timer.current !== undefined) saveNow();
  });

  useEffect(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: () => {
        clearTimeout(timer.current);
        timer.current = setTimeout(() => savePendingChange(), AUTOSAVE_DELAY_MS);
      },
    });
    const appStateSubscription = AppState.addEventListener('change', () => savePendingChange());
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      savePendingChange();
    };
  }, [form]);

  return {
    saveNow,
    /** Deletes the draft and stops saving. */
    finishDraft() {
      isFinished.current = true;
      deleteDraft(draft.id);
    },
  };
}
