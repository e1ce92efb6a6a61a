import type { RouteTable } from '../routeDefinition';

export type ConsolesParamList = {
  MerchantConsole: undefined;
  RiderConsole: undefined;
  OrderCases: undefined;
};

export const consolesRoutes: RouteTable<ConsolesParamList> = {};
