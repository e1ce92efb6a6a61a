import type { RouteTable } from '../routeDefinition';

export type ProductsParamList = {
  ProductManagement: undefined;
  ProductEditor: { productId?: string } | undefined;
  ProductDetail: { productId: string };
};

export const productsRoutes: RouteTable<ProductsParamList> = {};
