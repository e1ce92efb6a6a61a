import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { useMyNewsPosts } from '@/lib/api/news';

import { ComposePrompt } from './ComposePrompt';
import { PostList } from '../post/PostList';

export function MyNewsPostsScreen() {
  const { t } = useTranslation('news');
  const ownPostsQuery = useMyNewsPosts();
  return (
    <Screen title={t('myPosts.title')}>
      <PostList query={ownPostsQuery} header={<ComposePrompt />} />
    </Screen>
  );
}
