import type { RouteTable } from '../routeDefinition';

export type CouriersParamList = {
  CourierDirectory: undefined;
  CourierDetail: { pointId: string };
};

export const couriersRoutes: RouteTable<CouriersParamList> = {};
