import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDeleteImageFiles } from '@/components/media/useDraftImages';
import { showToast } from '@/components/overlay/toast';
import { useFormAutosave } from '@/hooks/useFormAutosave';
import { ApiError, getErrorMessage } from '@/lib/api/errors';
import { applyFieldErrors } from '@/lib/api/formErrors';
import { useSubmitProduct, type Product, type ProductInput } from '@/lib/api/products';
import { FORM_FIELD_NAMES, hasUnsavedWork, type ProductFormValues } from '@/lib/productForm';
import { useProductDraftWriter, type ProductDraft } from '@/state/productDrafts';

export type EditorDraft = Omit<ProductDraft, 'savedAt'>;
export type ProductFormMethods = UseFormReturn<ProductFormValues, unknown, ProductInput>;

const FIRST_CONTENT_VERSION = 1;

/** Keeps the draft until the server has the product. A retry reuses the draft's ID as its idempotency key. */
export function useProductSubmission(
  form: ProductFormMethods,
  { id: draftId, editedVersion }: EditorDraft,
  editedProduct: Product | undefined,
) {
  const { t } = useTranslation('products');
  const navigation = useNavigation();
  const { saveDraft, deleteDraft } = useProductDraftWriter();
  const deleteImageFiles = useDeleteImageFiles();
  const mutation = useSubmitProduct();
  const [errorMessage, setErrorMessage] = useState<string>();
  const { saveNow, stopSaving } = useFormAutosave(form, (values) => {
    if (hasUnsavedWork(values, editedProduct)) saveDraft({ id: draftId, editedVersion, values });
    else deleteDraft(draftId);
  });

  function leaveEditor() {
    stopSaving();
    deleteDraft(draftId);
    if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('ProductManagement'));
  }

  /** An earlier attempt did create `productId`, and the form has changed since. */
  function keepChangesAsEdit(productId: string) {
    saveDraft({ id: productId, editedVersion: FIRST_CONTENT_VERSION, values: form.getValues() });
    showToast(t('editor.alreadySubmitted'), 'info');
    leaveEditor();
  }

  async function sendProduct(input: ProductInput) {
    saveNow();
    setErrorMessage(undefined);
    try {
      await mutation.mutateAsync({ input, idempotencyKey: draftId, editedProduct });
    } catch (error) {
      if (error instanceof ApiError && error.resourceId) keepChangesAsEdit(error.resourceId);
      else if (!applyFieldErrors(error, form, FORM_FIELD_NAMES))
        setErrorMessage(getErrorMessage(error));
      return;
    }
    deleteImageFiles(form.getValues('images'));
    showToast(t('editor.submitted'));
    leaveEditor();
  }

  return {
    submitForm: () => form.handleSubmit(sendProduct)(),
    isSubmitting: mutation.isPending,
    errorMessage,
  };
}
