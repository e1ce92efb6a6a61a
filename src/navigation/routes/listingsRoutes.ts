import type { RouteDefinition, RouteTable } from '../routeDefinition';

export type ListingsParamList = {
  ListingList: { category?: string; ownerId?: string; query?: string } | undefined;
  Search: undefined;
  ListingDetail: { listingId: string };
  PostEditor: { category?: string; listingId?: string } | undefined;
  MyPosts: undefined;
  Favorites: undefined;
};

export const homeTab: RouteDefinition = { component: () => null, path: '' };

export const listingsRoutes: RouteTable<ListingsParamList> = {};
