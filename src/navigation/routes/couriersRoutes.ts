import { CourierDetailScreen } from '@/screens/couriers/CourierDetailScreen';
import { CourierDirectoryScreen } from '@/screens/couriers/directory/CourierDirectoryScreen';
import { CourierEditorScreen } from '@/screens/couriers/editor/CourierEditorScreen';
import { CourierImportScreen } from '@/screens/couriers/import/CourierImportScreen';

import type { RouteTable } from '../routeDefinition';

export type CouriersParamList = {
  CourierDirectory: undefined;
  CourierDetail: { pointId: string };
  CourierEditor: { pointId?: string } | undefined;
  CourierImport: undefined;
};

const moderatorOnly = { signIn: true, role: 'moderator' } as const;

export const couriersRoutes: RouteTable<CouriersParamList> = {
  CourierDirectory: { component: CourierDirectoryScreen, path: 'couriers' },
  CourierDetail: { component: CourierDetailScreen, path: 'couriers/:pointId' },
  CourierEditor: { component: CourierEditorScreen, path: 'couriers/edit', requires: moderatorOnly },
  CourierImport: {
    component: CourierImportScreen,
    path: 'couriers/import',
    requires: moderatorOnly,
  },
};
