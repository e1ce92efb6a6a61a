import { NewsComposerScreen } from '@/screens/news/composer/NewsComposerScreen';
import { NewsDetailScreen } from '@/screens/news/detail/NewsDetailScreen';
import { MyNewsPostsScreen } from '@/screens/news/feed/MyNewsPostsScreen';
import { NewsFeedScreen } from '@/screens/news/feed/NewsFeedScreen';

import type { RouteDefinition, RouteTable } from '../routeDefinition';

export type NewsParamList = {
  NewsDetail: { postId: string };
  NewsComposer: { postId?: string } | undefined;
  MyNewsPosts: undefined;
};

export const newsTab: RouteDefinition = {
  component: NewsFeedScreen,
  path: 'news',
  requires: { terms: true },
};

export const newsRoutes: RouteTable<NewsParamList> = {
  NewsDetail: { component: NewsDetailScreen, path: 'news/:postId', requires: { terms: true } },
  NewsComposer: {
    component: NewsComposerScreen,
    path: 'news/compose',
    requires: { signIn: true, terms: true },
  },
  // Deleting one's own posts needs no acceptance, and this screen shows nobody else's content.
  MyNewsPosts: { component: MyNewsPostsScreen, path: 'me/news', requires: { signIn: true } },
};
