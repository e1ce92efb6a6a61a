import type { RouteTable } from '../routeDefinition';

export type InboxParamList = {
  Inbox: undefined;
};

export const inboxRoutes: RouteTable<InboxParamList> = {};
