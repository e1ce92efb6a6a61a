import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/overlay/Sheet';
import { showToast } from '@/components/overlay/toast';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUpdateComment, type Comment } from '@/lib/api/comments';
import { getErrorMessage } from '@/lib/api/errors';

import { commentTextSchema, isPublic, MAX_COMMENT_LENGTH } from '../newsRules';

const commentFormSchema = z.object({ text: commentTextSchema });

type CommentEditorSheetProps = { comment: Comment; visible: boolean; onClose: () => void };

/** The form outlives the sheet, so closing it by accident loses no text. */
export function CommentEditorSheet({ comment, visible, onClose }: CommentEditorSheetProps) {
  const { t } = useTranslation(['news', 'common']);
  const isOnline = useIsOnline();
  const update = useUpdateComment(comment);
  const form = useForm({
    resolver: zodResolver(commentFormSchema),
    defaultValues: { text: comment.text },
  });

  const submitEdit = form.handleSubmit(({ text }) => {
    if (isPublic(comment) && text === comment.text) {
      onClose();
      return showToast(t('common:drafts.unchanged'), 'info');
    }
    update.mutate(text, {
      onSuccess() {
        onClose();
        showToast(t('review.submitted'));
      },
      onError: (error) => form.setError('text', { message: getErrorMessage(error) }),
    });
  });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('comments.editTitle')}
      footer={
        <Button
          label={t('review.submit')}
          disabled={!isOnline}
          loading={update.isPending}
          onPress={submitEdit}
        />
      }
    >
      <TextField
        multiline
        autoFocus
        control={form.control}
        name="text"
        label={t('comments.textLabel')}
        hint={t('review.editHint')}
        characterLimit={MAX_COMMENT_LENGTH}
      />
    </Sheet>
  );
}
