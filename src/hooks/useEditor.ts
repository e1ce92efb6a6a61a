import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { showToast } from '@/components/overlay/toast';
import { getErrorMessage } from '@/lib/api/errors';
import { applyFieldErrors } from '@/lib/api/formErrors';
import { createIdempotencyKey } from '@/lib/api/idempotency';

import { useDiscardConfirmation } from './useDiscardConfirmation';

type EditorOptions<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  save: (output: Output, idempotencyKey: string) => Promise<unknown>;
  successMessage: string;
};

/** Submits a form screen and closes it on success. Leaving with unsaved changes asks first. */
export function useEditor<Values extends FieldValues, Output>({
  form,
  save,
  successMessage,
}: EditorOptions<Values, Output>) {
  const navigation = useNavigation();
  const [idempotencyKey] = useState(createIdempotencyKey);
  const [errorMessage, setErrorMessage] = useState<string>();
  const markSaved = useDiscardConfirmation(form.formState.isDirty);

  /** Runs `write`, then closes the screen with `message`. A failure keeps the form and shows the cause. */
  async function finishWith(write: () => Promise<unknown>, message: string) {
    setErrorMessage(undefined);
    try {
      await write();
    } catch (error) {
      if (!applyFieldErrors(error, form)) setErrorMessage(getErrorMessage(error));
      return;
    }
    markSaved();
    showToast(message);
    if (navigation.isFocused()) navigation.goBack();
  }

  function submitForm() {
    return form.handleSubmit((output) =>
      finishWith(() => save(output, idempotencyKey), successMessage),
    )();
  }

  return { submitForm, finishWith, errorMessage, isSubmitting: form.formState.isSubmitting };
}
