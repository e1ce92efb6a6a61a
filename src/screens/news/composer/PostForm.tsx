import { useNavigation, StackActions } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DraftSavedLabel } from '@/components/content/DraftSavedLabel';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { ImageUploadGrid } from '@/components/media/ImageUploadGrid';
import { usePendingUploads } from '@/components/media/usePendingUploads';
import { confirmAction } from '@/components/overlay/confirmAction';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { hasErrorCode } from '@/lib/api/errors';
import { applyFieldErrors } from '@/lib/api/formErrors';
import { useSaveNewsPost, type NewsPost } from '@/lib/api/news';

import { isPublic, MAX_POST_LENGTH, postTextSchema } from '../newsRules';
import { usePostForm } from './usePostForm';

export function PostForm({ editedPost }: { editedPost?: NewsPost }) {
  const { t } = useTranslation(['news', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const saving = useSaveNewsPost();
  const { form, idempotencyKey, ...draft } = usePostForm(editedPost);
  const uploads = usePendingUploads(useWatch({ control: form.control, name: 'images' }));

  function reportFailure(error: unknown) {
    if (hasErrorCode(error, 'idempotency_key_reused') && error.resourceId) {
      draft.moveDraftToPost(error.resourceId);
      showToast(error.message, 'info');
      navigation.dispatch(StackActions.replace('NewsDetail', { postId: error.resourceId }));
    } else if (!applyFieldErrors(error, form, { imageUrls: 'images' })) {
      showErrorToast(error);
    }
  }

  // `mutateAsync` also deletes the draft when the user leaves before the answer.
  const sendPost = form.handleSubmit(async ({ text, images }) => {
    if (editedPost && isPublic(editedPost) && draft.isUnchanged())
      return showToast(t('common:drafts.unchanged'), 'info');
    draft.saveDraft();
    try {
      await saving.mutateAsync({ input: { text, imageUrls: images }, idempotencyKey, editedPost });
    } catch (error) {
      return reportFailure(error);
    }
    draft.finishDraft();
    showToast(t('review.submitted'));
    if (navigation.isFocused()) navigation.goBack();
  });

  async function submitPost() {
    if (postTextSchema.safeParse(form.getValues('text')).success) await uploads.waitForUploads();
    await sendPost();
  }

  async function discardDraft() {
    const isConfirmed = await confirmAction({
      title: t('composer.discardTitle'),
      confirmLabel: t('common:actions.discard'),
      destructive: true,
    });
    if (isConfirmed) draft.discardDraft();
  }

  return (
    <FormScreen
      title={t(editedPost ? 'composer.editTitle' : 'composer.title')}
      offlineMessage={t('composer.offline')}
      headerRight={draft.hasDraft && <DraftSavedLabel />}
      footer={
        <Button
          label={t(uploads.isWaiting ? 'common:drafts.submitAfterUpload' : 'review.submit')}
          disabled={!isOnline}
          loading={uploads.isWaiting || saving.isPending}
          onPress={submitPost}
        />
      }
    >
      {draft.isDraftRestored && (
        <Notice
          tone="accent"
          icon="document-text"
          message={t('composer.draftRestored')}
          action={{ label: t('common:actions.discard'), onPress: discardDraft }}
        />
      )}
      {editedPost?.rejectReason ? <Notice tone="danger" message={editedPost.rejectReason} /> : null}
      <TextField
        multiline
        autoFocus={!editedPost}
        control={form.control}
        name="text"
        label={t('composer.textLabel')}
        placeholder={t('composer.placeholder')}
        characterLimit={MAX_POST_LENGTH}
      />
      <ImageUploadGrid
        optional
        keepsFiles
        control={form.control}
        name="images"
        label={t('composer.imagesLabel')}
      />
      <Notice
        tone="neutral"
        icon="shield-checkmark"
        message={t(editedPost ? 'review.editHint' : 'composer.guideline')}
      />
    </FormScreen>
  );
}
