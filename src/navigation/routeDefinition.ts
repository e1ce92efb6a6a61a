import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccessRequirements } from '@/lib/access';

import type { RootStackParamList, ScreenProps } from './types';

export interface RouteDefinition<Props = object> {
  component: ComponentType<Props>;
  /** The deep link, such as "listings/:listingId". Other params come from the query string. */
  path?: string;
  /** The screen is not mounted until these are met. */
  requires?: AccessRequirements;
  options?: NativeStackNavigationOptions;
}

export type RouteTable<ParamList> = {
  [Name in keyof ParamList]: RouteDefinition<ScreenProps<Name & keyof RootStackParamList>>;
};
