import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { useMyNewsPosts, useNewsFeed } from '@/lib/api/news';
import { useSession } from '@/state/session';

import { mergeOwnPosts } from '../newsRules';
import { ComposePrompt } from './ComposePrompt';
import { PostList } from '../post/PostList';

export function NewsFeedScreen() {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const isSignedIn = useSession((session) => session.user !== null);
  const feedQuery = useNewsFeed();
  const ownPostsQuery = useMyNewsPosts({ enabled: isSignedIn });
  const { data: feed, hasNextPage } = feedQuery;
  const ownPosts = ownPostsQuery.data;
  const posts = useMemo(
    () => feed && mergeOwnPosts(feed, ownPosts ?? [], hasNextPage),
    [feed, ownPosts, hasNextPage],
  );

  return (
    <Screen
      isTabRoot
      title={t('feed.title')}
      headerRight={
        <Button
          variant="text"
          size="small"
          label={t('feed.myPosts')}
          onPress={() => navigation.navigate('MyNewsPosts')}
        />
      }
    >
      <PostList
        query={{ ...feedQuery, data: posts }}
        header={<ComposePrompt />}
        onRefresh={() => Promise.all([feedQuery.refetch(), isSignedIn && ownPostsQuery.refetch()])}
      />
    </Screen>
  );
}
