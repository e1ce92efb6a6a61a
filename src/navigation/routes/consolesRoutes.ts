import { OrderCasesScreen } from '@/screens/consoles/cases/OrderCasesScreen';
import type { MerchantTab } from '@/screens/consoles/merchant/MerchantConsole';
import { MerchantConsoleScreen } from '@/screens/consoles/merchant/MerchantConsoleScreen';
import { RiderConsoleScreen } from '@/screens/consoles/rider/RiderConsoleScreen';

import type { RouteTable } from '../routeDefinition';

export type ConsolesParamList = {
  /** Without `tab`, an `orderId` with an open after-sales case selects that tab. */
  MerchantConsole: { tab?: MerchantTab; orderId?: string } | undefined;
  RiderConsole: undefined;
  OrderCases: undefined;
};

export const consolesRoutes: RouteTable<ConsolesParamList> = {
  MerchantConsole: {
    component: MerchantConsoleScreen,
    path: 'merchant',
    requires: { signIn: true, role: 'merchant' },
  },
  RiderConsole: {
    component: RiderConsoleScreen,
    path: 'rider',
    requires: { signIn: true, role: 'rider' },
  },
  OrderCases: {
    component: OrderCasesScreen,
    path: 'moderation/order-cases',
    requires: { signIn: true, role: 'moderator' },
  },
};
