import { useState } from 'react';
import { useWatch, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';

import { useDeleteImageFiles } from '@/components/media/useDraftImages';
import { usePendingUploads } from '@/components/media/usePendingUploads';
import { showToast } from '@/components/overlay/toast';
import { ApiError, getErrorMessage } from '@/lib/api/errors';
import { applyFieldErrors } from '@/lib/api/formErrors';
import type { DraftImage } from '@/lib/draftImages';
import type { Draft, DraftWriter } from '@/state/createDraftStore';

import { useFormAutosave } from './useFormAutosave';

const FIRST_CONTENT_VERSION = 1;

type DraftSubmissionOptions<Values extends { images: DraftImage[] }, Input> = {
  form: UseFormReturn<Values, unknown, Input>;
  schema: ZodType;
  /** Maps the request fields that a 422 names to form fields of another name. */
  formFieldNames: Partial<Record<string, Path<Values>>>;
  draft: Pick<Draft<Values>, 'id' | 'editedVersion'>;
  draftWriter: DraftWriter<Values>;
  hasUnsavedWork: (values: Values) => boolean;
  /** The form edits approved content, which any submission hides until it is approved again. */
  isPublished: boolean;
  send: (input: Input, idempotencyKey: string) => Promise<unknown>;
  onSubmitted: () => void;
  /** An earlier attempt did create `contentId`; the changes made since are saved as its edit draft. */
  onAlreadySubmitted: (contentId: string) => void;
};

/** Saves `form` as a draft until the server has the content. A retry reuses the draft's ID as its idempotency key. */
export function useDraftSubmission<Values extends { images: DraftImage[] }, Input>({
  form,
  draft: { id: draftId, editedVersion },
  draftWriter: { saveDraft, deleteDraft },
  hasUnsavedWork,
  ...options
}: DraftSubmissionOptions<Values, Input>) {
  const { t } = useTranslation('common');
  const deleteImageFiles = useDeleteImageFiles();
  const images = useWatch({ control: form.control, compute: (values: Values) => values.images });
  const uploads = usePendingUploads(images);
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { saveNow, stopSaving } = useFormAutosave(form, (values) => {
    if (hasUnsavedWork(values)) saveDraft({ id: draftId, editedVersion, values });
    else deleteDraft(draftId);
  });

  function finishDraft() {
    stopSaving();
    deleteDraft(draftId);
  }

  function keepChangesAsEdit(contentId: string) {
    finishDraft();
    saveDraft({ id: contentId, editedVersion: FIRST_CONTENT_VERSION, values: form.getValues() });
    showToast(t('drafts.alreadySubmitted'), 'info');
    options.onAlreadySubmitted(contentId);
  }

  async function sendInput(input: Input) {
    saveNow();
    setErrorMessage(undefined);
    setIsSending(true);
    try {
      await options.send(input, draftId);
    } catch (error) {
      if (error instanceof ApiError && error.resourceId) keepChangesAsEdit(error.resourceId);
      else if (!applyFieldErrors(error, form, options.formFieldNames))
        setErrorMessage(getErrorMessage(error));
      return;
    } finally {
      setIsSending(false);
    }
    finishDraft();
    deleteImageFiles(form.getValues().images);
    options.onSubmitted();
  }

  async function submitForm() {
    const values = form.getValues();
    if (options.isPublished && !hasUnsavedWork(values)) {
      showToast(t('drafts.unchanged'), 'info');
      return;
    }
    const areOtherFieldsValid = options.schema.safeParse({ ...values, images: [] }).success;
    if (areOtherFieldsValid) await uploads.waitForUploads();
    await form.handleSubmit(sendInput)();
  }

  return {
    submitForm,
    isWaitingForUploads: uploads.isWaiting,
    isSubmitting: uploads.isWaiting || isSending,
    errorMessage,
  };
}
