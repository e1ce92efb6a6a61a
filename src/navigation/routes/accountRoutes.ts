import { RequirementMetScreen } from '@/screens/account/RequirementMetScreen';
import type { LegalDocumentName } from '@/screens/account/terms/LegalDocuments';
import { LegalTextsScreen } from '@/screens/account/terms/LegalTextsScreen';

import type { RouteDefinition, RouteTable } from '../routeDefinition';

export type AccountParamList = {
  SignIn: undefined;
  TermsGate: undefined;
  LegalTexts: { document?: LegalDocumentName } | undefined;
  Profile: undefined;
  Security: undefined;
  PhoneChange: undefined;
  AccountDeletion: undefined;
  BlockedUsers: undefined;
  Appearance: undefined;
  About: undefined;
};

export const meTab: RouteDefinition = { component: () => null, path: 'me' };

export const accountRoutes: RouteTable<AccountParamList> = {
  SignIn: { component: RequirementMetScreen, path: 'sign-in', requires: { signIn: true } },
  TermsGate: { component: RequirementMetScreen, path: 'terms', requires: { terms: true } },
  LegalTexts: { component: LegalTextsScreen, path: 'legal' },
};
