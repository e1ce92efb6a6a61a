import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { QueryFallback } from '@/components/query/QueryFallback';
import { getUsableData } from '@/components/query/queryState';
import { useNewsPost } from '@/lib/api/news';
import type { ScreenProps } from '@/navigation/types';

import { PostForm } from './PostForm';
import { PostSkeleton } from '../post/PostSkeleton';

export function NewsComposerScreen({ route }: ScreenProps<'NewsComposer'>) {
  const postId = route.params?.postId;
  return postId ? <PostEditor postId={postId} /> : <PostForm />;
}

function PostEditor({ postId }: { postId: string }) {
  const { t } = useTranslation('news');
  const postQuery = useNewsPost(postId);
  const post = getUsableData(postQuery);
  if (post) return <PostForm editedPost={post} />;
  return (
    <Screen scroll title={t('composer.editTitle')}>
      <QueryFallback
        query={postQuery}
        skeleton={<PostSkeleton count={1} />}
        removedTitle={t('detail.removed')}
      />
    </Screen>
  );
}
