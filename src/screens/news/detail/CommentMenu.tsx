import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/overlay/confirmAction';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { useDeleteComment, type Comment } from '@/lib/api/comments';
import { useSession } from '@/state/session';

import { CommentEditorSheet } from './CommentEditorSheet';
import { OwnerMenu } from '../post/OwnerMenu';

/** Edit and delete for the author; report and block for anyone else. */
export function CommentMenu({ comment }: { comment: Comment }) {
  const isAuthor = useSession((session) => session.user?.id === comment.authorId);
  if (isAuthor) return <AuthorCommentMenu comment={comment} />;
  return (
    <SafetyMenu
      targetType="comment"
      targetId={comment.id}
      owner={comment.author}
      color="textMuted"
      size={20}
    />
  );
}

function AuthorCommentMenu({ comment }: { comment: Comment }) {
  const { t } = useTranslation(['news', 'common']);
  const deletion = useDeleteComment();
  const [isEditing, setIsEditing] = useState(false);

  async function deleteComment() {
    const isConfirmed = await confirmAction({
      title: t('comments.deleteTitle'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(comment.id, {
      onSuccess: () => showToast(t('common:states.deleted')),
      onError: showErrorToast,
    });
  }

  return (
    <>
      <OwnerMenu
        title={t('comments.manage')}
        isEditable={!comment.takenDown}
        onEdit={() => setIsEditing(true)}
        onDelete={deleteComment}
      />
      <CommentEditorSheet
        comment={comment}
        visible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
