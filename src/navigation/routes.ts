import type { RouteDefinition, RouteTable } from './routeDefinition';
import { accountRoutes, meTab } from './routes/accountRoutes';
import { assistantRoutes } from './routes/assistantRoutes';
import { consolesRoutes } from './routes/consolesRoutes';
import { couriersRoutes } from './routes/couriersRoutes';
import { foodRoutes, foodTab } from './routes/foodRoutes';
import { inboxRoutes } from './routes/inboxRoutes';
import { homeTab, listingsRoutes } from './routes/listingsRoutes';
import { moderationRoutes } from './routes/moderationRoutes';
import { newsRoutes, newsTab } from './routes/newsRoutes';
import { productsRoutes } from './routes/productsRoutes';
import type { AreaParamList, TabParamList } from './types';

export const tabRoutes: Record<keyof TabParamList, RouteDefinition> = {
  Home: homeTab,
  NewsFeed: newsTab,
  FoodHome: foodTab,
  Me: meTab,
};

export const stackRoutes: RouteTable<AreaParamList> = {
  ...accountRoutes,
  ...assistantRoutes,
  ...consolesRoutes,
  ...couriersRoutes,
  ...foodRoutes,
  ...inboxRoutes,
  ...listingsRoutes,
  ...moderationRoutes,
  ...newsRoutes,
  ...productsRoutes,
};

/** Lists a table's routes. `RouteTable` has already checked each component against its params. */
export function listRoutes<Table extends object>(table: Table) {
  return Object.entries(table) as [keyof Table & string, RouteDefinition][];
}
