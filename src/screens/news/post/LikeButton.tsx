import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/components/overlay/toast';
import { useGuardedAction } from '@/hooks/useGuardedAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNewsLike, type NewsPost } from '@/lib/api/news';

import { CountButton } from './CountButton';

export function LikeButton({ post }: { post: NewsPost }) {
  const { t } = useTranslation(['news', 'common']);
  const isOnline = useIsOnline();
  const runGuarded = useGuardedAction();
  const { liked, likeCount, setLiked } = useNewsLike(post, { onError: showErrorToast });

  function toggleLike() {
    if (!isOnline) return showToast(t('common:offline.writeDisabled'), 'info');
    runGuarded({ signIn: true, terms: true }, () => setLiked(!liked));
  }

  return (
    <CountButton
      icon={liked ? 'heart' : 'heart-outline'}
      color={liked ? 'danger' : 'textMuted'}
      count={likeCount}
      zeroText={t('post.like')}
      label={t(liked ? 'post.unlikeLabel' : 'post.likeLabel', { total: likeCount })}
      onPress={toggleLike}
    />
  );
}
