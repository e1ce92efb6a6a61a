import { ProductDetailScreen } from '@/screens/products/detail/ProductDetailScreen';
import { ProductEditorScreen } from '@/screens/products/editor/ProductEditorScreen';
import { ProductManagementScreen } from '@/screens/products/management/ProductManagementScreen';

import type { RouteTable } from '../routeDefinition';

export type ProductsParamList = {
  ProductManagement: undefined;
  ProductEditor: { productId?: string; draftId?: string; listingId?: string } | undefined;
  ProductDetail: { productId: string };
};

export const productsRoutes: RouteTable<ProductsParamList> = {
  ProductManagement: {
    component: ProductManagementScreen,
    path: 'me/products',
    requires: { signIn: true, role: 'productManager' },
  },
  ProductEditor: {
    component: ProductEditorScreen,
    path: 'me/products/edit',
    requires: { signIn: true, terms: true, role: 'productManager' },
  },
  ProductDetail: { component: ProductDetailScreen, path: 'products/:productId' },
};
