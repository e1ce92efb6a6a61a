import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDeleteImageFiles } from '@/components/media/useDraftImages';
import { usePendingUploads } from '@/components/media/usePendingUploads';
import { showToast } from '@/components/overlay/toast';
import { useFormAutosave } from '@/hooks/useFormAutosave';
import { ApiError, getErrorMessage } from '@/lib/api/errors';
import { applyFieldErrors } from '@/lib/api/formErrors';
import { useSubmitListing, type Listing, type ListingInput } from '@/lib/api/listings';
import { FORM_FIELD_NAMES, hasUnsavedWork, listingFormSchema } from '@/lib/listingForm';
import { useListingDraftWriter } from '@/state/listingDrafts';

import type { EditorDraft, ListingFormMethods } from './editorTypes';

const FIRST_CONTENT_VERSION = 1;

/** Keeps the draft until the server has the listing. A retry reuses the draft's ID as its idempotency key. */
export function useListingSubmission(
  form: ListingFormMethods,
  draft: EditorDraft,
  editedListing: Listing | undefined,
) {
  const { t } = useTranslation('listings');
  const navigation = useNavigation();
  const { saveDraft, deleteDraft } = useListingDraftWriter();
  const { saveNow, stopSaving } = useFormAutosave(form, (values) => {
    if (hasUnsavedWork(values, editedListing))
      saveDraft({ id: draft.id, editedVersion: draft.editedVersion, values });
    else deleteDraft(draft.id);
  });
  const deleteImageFiles = useDeleteImageFiles();
  const mutation = useSubmitListing();
  const uploads = usePendingUploads(useWatch({ control: form.control, name: 'images' }));
  const [errorMessage, setErrorMessage] = useState<string>();

  function finishDraft() {
    stopSaving();
    deleteDraft(draft.id);
  }

  /** An earlier attempt did reach the server, and the form has changed since. */
  function openSubmittedListing(listingId: string) {
    finishDraft();
    saveDraft({ id: listingId, editedVersion: FIRST_CONTENT_VERSION, values: form.getValues() });
    showToast(t('editor.alreadySubmitted'), 'info');
    if (navigation.isFocused())
      navigation.dispatch(StackActions.replace('ListingDetail', { listingId }));
  }

  async function sendListing(input: ListingInput) {
    saveNow();
    setErrorMessage(undefined);
    try {
      await mutation.mutateAsync({ input, idempotencyKey: draft.id, editedListing });
    } catch (error) {
      if (error instanceof ApiError && error.resourceId) openSubmittedListing(error.resourceId);
      else if (!applyFieldErrors(error, form, FORM_FIELD_NAMES))
        setErrorMessage(getErrorMessage(error));
      return;
    }
    finishDraft();
    deleteImageFiles(form.getValues('images'));
    showToast(t('editor.submitted'));
    if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('MyPosts'));
  }

  async function submitForm() {
    const values = form.getValues();
    // Any submission hides a public listing until it is approved again.
    if (editedListing?.status === 'approved' && !hasUnsavedWork(values, editedListing)) {
      showToast(t('editor.unchanged'), 'info');
      return;
    }
    const areOtherFieldsValid = listingFormSchema.safeParse({ ...values, images: [] }).success;
    if (areOtherFieldsValid) await uploads.waitForUploads();
    await form.handleSubmit(sendListing)();
  }

  return {
    submitForm,
    isWaitingForUploads: uploads.isWaiting,
    isSubmitting: uploads.isWaiting || mutation.isPending,
    errorMessage,
  };
}
