import type { RouteDefinition, RouteTable } from '../routeDefinition';

export type NewsParamList = {
  NewsDetail: { postId: string };
  NewsComposer: { postId?: string } | undefined;
  MyNewsPosts: undefined;
};

export const newsTab: RouteDefinition = {
  component: () => null,
  path: 'news',
  requires: { terms: true },
};

export const newsRoutes: RouteTable<NewsParamList> = {};
