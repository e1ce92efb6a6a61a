import { MeScreen } from '@/screens/account/me/MeScreen';
import { ProfileScreen } from '@/screens/account/profile/ProfileScreen';
import { RequirementMetScreen } from '@/screens/account/RequirementMetScreen';
import { AccountDeletionScreen } from '@/screens/account/security/AccountDeletionScreen';
import { PhoneChangeScreen } from '@/screens/account/security/PhoneChangeScreen';
import { SecurityScreen } from '@/screens/account/security/SecurityScreen';
import { AboutScreen } from '@/screens/account/settings/AboutScreen';
import { AppearanceScreen } from '@/screens/account/settings/AppearanceScreen';
import { BlockedUsersScreen } from '@/screens/account/settings/BlockedUsersScreen';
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

export const meTab: RouteDefinition = { component: MeScreen, path: 'me' };

export const accountRoutes: RouteTable<AccountParamList> = {
  SignIn: { component: RequirementMetScreen, path: 'sign-in', requires: { signIn: true } },
  TermsGate: { component: RequirementMetScreen, path: 'terms', requires: { terms: true } },
  LegalTexts: { component: LegalTextsScreen, path: 'legal' },
  Profile: { component: ProfileScreen, path: 'me/profile', requires: { signIn: true } },
  Security: { component: SecurityScreen, path: 'me/security', requires: { signIn: true } },
  PhoneChange: { component: PhoneChangeScreen, path: 'me/phone', requires: { signIn: true } },
  AccountDeletion: {
    component: AccountDeletionScreen,
    path: 'me/deletion',
    requires: { signIn: true },
  },
  BlockedUsers: { component: BlockedUsersScreen, path: 'me/blocked', requires: { signIn: true } },
  Appearance: { component: AppearanceScreen, path: 'me/appearance' },
  About: { component: AboutScreen, path: 'about' },
};
