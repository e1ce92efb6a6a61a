import { InboxScreen } from '@/screens/inbox/InboxScreen';

import type { RouteTable } from '../routeDefinition';

export type InboxParamList = {
  Inbox: undefined;
};

export const inboxRoutes: RouteTable<InboxParamList> = {
  Inbox: { component: InboxScreen, path: 'inbox', requires: { signIn: true } },
};
