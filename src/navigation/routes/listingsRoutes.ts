import { ListingListScreen } from '@/screens/listings/browse/ListingListScreen';
import { SearchScreen } from '@/screens/listings/browse/SearchScreen';
import { ListingDetailScreen } from '@/screens/listings/detail/ListingDetailScreen';
import { PostEditorScreen } from '@/screens/listings/editor/PostEditorScreen';
import { HomeScreen } from '@/screens/listings/home/HomeScreen';
import { FavoritesScreen } from '@/screens/listings/mine/FavoritesScreen';
import { MyPostsScreen } from '@/screens/listings/mine/MyPostsScreen';

import type { RouteDefinition, RouteTable } from '../routeDefinition';

export type ListingsParamList = {
  ListingList: { category?: string; ownerId?: string; query?: string } | undefined;
  Search: undefined;
  ListingDetail: { listingId: string };
  PostEditor: { category?: string; listingId?: string; draftId?: string } | undefined;
  MyPosts: undefined;
  Favorites: undefined;
};

export const homeTab: RouteDefinition = { component: HomeScreen, path: '' };

export const listingsRoutes: RouteTable<ListingsParamList> = {
  ListingList: { component: ListingListScreen, path: 'listings' },
  Search: { component: SearchScreen, path: 'search', options: { animation: 'fade' } },
  ListingDetail: { component: ListingDetailScreen, path: 'listings/:listingId' },
  PostEditor: {
    component: PostEditorScreen,
    path: 'post',
    requires: { signIn: true, terms: true },
  },
  MyPosts: { component: MyPostsScreen, path: 'my-posts', requires: { signIn: true } },
  Favorites: { component: FavoritesScreen, path: 'favorites', requires: { signIn: true } },
};
