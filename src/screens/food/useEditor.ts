import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/overlay/confirmAction';
import { showToast } from '@/components/overlay/toast';
import { getErrorMessage } from '@/lib/api/errors';
import { applyFieldErrors } from '@/lib/api/formErrors';
import { createIdempotencyKey } from '@/lib/api/idempotency';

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
  const { t } = useTranslation(['food', 'common']);
  const navigation = useNavigation();
  const [idempotencyKey] = useState(createIdempotencyKey);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isFinished = useRef(false);

  function confirmDiscard() {
    return confirmAction({
      title: t('editor.discardTitle'),
      confirmLabel: t('common:actions.discard'),
      cancelLabel: t('editor.keepEditing'),
      destructive: true,
    });
  }

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (isFinished.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  /** Runs `write`, then closes the screen with `message`. A failure keeps the form and shows the cause. */
  async function finishWith(write: () => Promise<unknown>, message: string) {
    setErrorMessage(undefined);
    try {
      await write();
    } catch (error) {
      if (!applyFieldErrors(error, form)) setErrorMessage(getErrorMessage(error));
      return;
    }
    isFinished.current = true;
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
