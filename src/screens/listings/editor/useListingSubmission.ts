import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlay/toast';
import { useDraftSubmission } from '@/hooks/useDraftSubmission';
import { useSubmitListing, type Listing } from '@/lib/api/listings';
import { FORM_FIELD_NAMES, hasUnsavedWork, listingFormSchema } from '@/lib/listingForm';
import { useListingDraftWriter } from '@/state/listingDrafts';

import type { EditorDraft, ListingFormMethods } from './editorTypes';

export function useListingSubmission(
  form: ListingFormMethods,
  draft: EditorDraft,
  editedListing: Listing | undefined,
) {
  const { t } = useTranslation('listings');
  const navigation = useNavigation();
  const mutation = useSubmitListing();
  return useDraftSubmission({
    form,
    schema: listingFormSchema,
    formFieldNames: FORM_FIELD_NAMES,
    draft,
    draftWriter: useListingDraftWriter(),
    hasUnsavedWork: (values) => hasUnsavedWork(values, editedListing),
    isPublished: editedListing?.status === 'approved',
    send: (input, idempotencyKey) => mutation.mutateAsync({ input, idempotencyKey, editedListing }),
    onSubmitted() {
      showToast(t('editor.submitted'));
      if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('MyPosts'));
    },
    onAlreadySubmitted(listingId) {
      if (navigation.isFocused())
        navigation.dispatch(StackActions.replace('ListingDetail', { listingId }));
    },
  });
}
