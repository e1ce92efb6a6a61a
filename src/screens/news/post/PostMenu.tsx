import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeleteImageFiles } from '@/components/media/useDraftImages';
import { confirmAction } from '@/components/overlay/confirmAction';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { useDeleteNewsPost, type NewsPost } from '@/lib/api/news';
import { usePostDraft } from '@/state/newsDrafts';
import { useSession } from '@/state/session';

import { OwnerMenu } from './OwnerMenu';

type PostMenuProps = {
  post: NewsPost;
  /** Called after a deletion, a block or a takedown. */
  onRemoved?: () => void;
};

/** Edit and delete for the author; report and block for anyone else. */
export function PostMenu({ post, onRemoved }: PostMenuProps) {
  const isAuthor = useSession((session) => session.user?.id === post.authorId);
  if (isAuthor) return <AuthorPostMenu post={post} onRemoved={onRemoved} />;
  return (
    <SafetyMenu
      targetType="news"
      targetId={post.id}
      owner={post.author}
      color="textMuted"
      size={20}
      onHidden={onRemoved}
    />
  );
}

function AuthorPostMenu({ post, onRemoved }: PostMenuProps) {
  const { t } = useTranslation(['news', 'common']);
  const navigation = useNavigation();
  const deletion = useDeleteNewsPost();
  const [draft, setDraft] = usePostDraft(post.id);
  const deleteImageFiles = useDeleteImageFiles();

  function finishDeletion() {
    deleteImageFiles(draft?.images ?? []);
    setDraft(undefined);
    showToast(t('common:states.deleted'));
    onRemoved?.();
  }

  async function deletePost() {
    const isConfirmed = await confirmAction({
      title: t('post.deleteTitle'),
      message: t('post.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed)
      deletion.mutate(post.id, { onSuccess: finishDeletion, onError: showErrorToast });
  }

  return (
    <OwnerMenu
      title={t('post.manage')}
      isEditable={!post.takenDown}
      onEdit={() => navigation.navigate('NewsComposer', { postId: post.id })}
      onDelete={deletePost}
    />
  );
}
