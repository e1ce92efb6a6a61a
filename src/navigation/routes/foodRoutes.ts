import { AddressEditorScreen } from '@/screens/food/addresses/AddressEditorScreen';
import { AddressesScreen } from '@/screens/food/addresses/AddressesScreen';
import { AddressPickerScreen } from '@/screens/food/addresses/AddressPickerScreen';
import { CheckoutScreen } from '@/screens/food/checkout/CheckoutScreen';
import { FoodHomeScreen } from '@/screens/food/home/FoodHomeScreen';
import { MenuItemEditorScreen } from '@/screens/food/merchant/MenuItemEditorScreen';
import { MenuManagementScreen } from '@/screens/food/merchant/MenuManagementScreen';
import { StoreSettingsScreen } from '@/screens/food/merchant/StoreSettingsScreen';
import { AfterSaleRequestScreen } from '@/screens/food/orders/AfterSaleRequestScreen';
import { MyOrdersScreen } from '@/screens/food/orders/MyOrdersScreen';
import { OrderDetailScreen } from '@/screens/food/orders/OrderDetailScreen';
import { StoreInfoScreen } from '@/screens/food/store/StoreInfoScreen';
import { StoreScreen } from '@/screens/food/store/StoreScreen';

import type { RouteDefinition, RouteTable } from '../routeDefinition';

export type FoodParamList = {
  Store: { storeId: string };
  StoreInfo: { storeId: string };
  Checkout: { storeId: string };
  MyOrders: undefined;
  OrderDetail: { orderId: string };
  AfterSaleRequest: { orderId: string };
  Addresses: undefined;
  AddressPicker: { storeId: string };
  /** With `storeId`, the saved address becomes the delivery address of that store's cart. */
  AddressEditor: { addressId?: string; storeId?: string } | undefined;
  StoreSettings: undefined;
  MenuManagement: undefined;
  MenuItemEditor: { itemId?: string } | undefined;
};

const customer = { signIn: true } as const;
const merchant = { signIn: true, role: 'merchant' } as const;

export const foodTab: RouteDefinition = { component: FoodHomeScreen, path: 'food' };

export const foodRoutes: RouteTable<FoodParamList> = {
  Store: { component: StoreScreen, path: 'stores/:storeId' },
  StoreInfo: { component: StoreInfoScreen, path: 'stores/:storeId/info' },
  Checkout: { component: CheckoutScreen, path: 'stores/:storeId/checkout', requires: customer },
  MyOrders: { component: MyOrdersScreen, path: 'orders', requires: customer },
  OrderDetail: { component: OrderDetailScreen, path: 'orders/:orderId', requires: customer },
  AfterSaleRequest: {
    component: AfterSaleRequestScreen,
    path: 'orders/:orderId/after-sale',
    requires: customer,
  },
  Addresses: { component: AddressesScreen, path: 'addresses', requires: customer },
  AddressPicker: {
    component: AddressPickerScreen,
    path: 'stores/:storeId/checkout/address',
    requires: customer,
  },
  AddressEditor: { component: AddressEditorScreen, path: 'addresses/edit', requires: customer },
  StoreSettings: {
    component: StoreSettingsScreen,
    path: 'merchant/store',
    requires: { ...merchant, terms: true },
  },
  MenuManagement: { component: MenuManagementScreen, path: 'merchant/menu', requires: merchant },
  MenuItemEditor: {
    component: MenuItemEditorScreen,
    path: 'merchant/menu/edit',
    requires: merchant,
  },
};
