import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from './routes/accountRoutes';
import type { AssistantParamList } from './routes/assistantRoutes';
import type { ConsolesParamList } from './routes/consolesRoutes';
import type { CouriersParamList } from './routes/couriersRoutes';
import type { FoodParamList } from './routes/foodRoutes';
import type { InboxParamList } from './routes/inboxRoutes';
import type { ListingsParamList } from './routes/listingsRoutes';
import type { ModerationParamList } from './routes/moderationRoutes';
import type { NewsParamList } from './routes/newsRoutes';
import type { ProductsParamList } from './routes/productsRoutes';

export type TabParamList = {
  Home: undefined;
  NewsFeed: undefined;
  FoodHome: undefined;
  Me: undefined;
};

export type AreaParamList = AccountParamList &
  AssistantParamList &
  ConsolesParamList &
  CouriersParamList &
  FoodParamList &
  InboxParamList &
  ListingsParamList &
  ModerationParamList &
  NewsParamList &
  ProductsParamList;

export type RootStackParamList = AreaParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
