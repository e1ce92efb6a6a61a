import type { LinkingOptions } from '@react-navigation/native';

import { APP_LINK_PREFIX } from '@/constants/links';

import { listRoutes, stackRoutes, tabRoutes } from './routes';
import type { RootStackParamList } from './types';

function collectPaths(table: object): Record<string, string> {
  return Object.fromEntries(
    listRoutes(table).flatMap(([name, { path }]) => (path === undefined ? [] : [[name, path]])),
  );
}

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [APP_LINK_PREFIX],
  config: {
    // A linked screen opens above the tabs, so that back leads to Home.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: collectPaths(tabRoutes) }, ...collectPaths(stackRoutes) },
  },
};
