import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlay/toast';
import { useDraftSubmission } from '@/hooks/useDraftSubmission';
import { useSubmitProduct, type Product, type ProductInput } from '@/lib/api/products';
import {
  FORM_FIELD_NAMES,
  hasUnsavedWork,
  productFormSchema,
  type ProductFormValues,
} from '@/lib/productForm';
import { useProductDraftWriter, type ProductDraft } from '@/state/productDrafts';

export type EditorDraft = Omit<ProductDraft, 'savedAt'>;
export type ProductFormMethods = UseFormReturn<ProductFormValues, unknown, ProductInput>;

export function useProductSubmission(
  form: ProductFormMethods,
  draft: EditorDraft,
  editedProduct: Product | undefined,
) {
  const { t } = useTranslation('products');
  const navigation = useNavigation();
  const mutation = useSubmitProduct();

  function leaveEditor() {
    if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('ProductManagement'));
  }

  return useDraftSubmission({
    form,
    schema: productFormSchema,
    formFieldNames: FORM_FIELD_NAMES,
    draft,
    draftWriter: useProductDraftWriter(),
    hasUnsavedWork: (values) => hasUnsavedWork(values, editedProduct),
    isPublished: editedProduct?.status === 'approved',
    send: (input, idempotencyKey) => mutation.mutateAsync({ input, idempotencyKey, editedProduct }),
    onSubmitted() {
      showToast(t('editor.submitted'));
      leaveEditor();
    },
    onAlreadySubmitted: leaveEditor,
  });
}
