import type { RouteDefinition, RouteTable } from '../routeDefinition';

export type AccountParamList = {
  SignIn: undefined;
  TermsGate: undefined;
  LegalTexts: { document?: 'agreement' | 'privacyPolicy' } | undefined;
  Profile: undefined;
  Security: undefined;
  PhoneChange: undefined;
  AccountDeletion: undefined;
  BlockedUsers: undefined;
  Appearance: undefined;
  About: undefined;
};

export const meTab: RouteDefinition = { component: () => null, path: 'me' };

export const accountRoutes: RouteTable<AccountParamList> = {};
