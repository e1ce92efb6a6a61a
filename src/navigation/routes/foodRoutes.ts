import type { RouteDefinition, RouteTable } from '../routeDefinition';

export type FoodParamList = {
  Store: { storeId: string };
  Checkout: { storeId: string };
  MyOrders: undefined;
  OrderDetail: { orderId: string };
  Addresses: undefined;
  StoreSettings: undefined;
  MenuManagement: undefined;
};

export const foodTab: RouteDefinition = { component: () => null, path: 'food' };

export const foodRoutes: RouteTable<FoodParamList> = {};
