import { ModerationScreen } from '@/screens/moderation/ModerationScreen';
import { RiskKeywordsScreen } from '@/screens/moderation/RiskKeywordsScreen';
import { TakedownsScreen } from '@/screens/moderation/TakedownsScreen';
import { ManagedUserScreen } from '@/screens/moderation/users/ManagedUserScreen';
import { UserContentScreen } from '@/screens/moderation/users/UserContentScreen';

import type { RouteTable } from '../routeDefinition';

export type ModerationParamList = {
  /** `userId` narrows the queue, the reports and the log to one user. */
  Moderation: { tab?: 'queue' | 'reports' | 'users' | 'log'; userId?: string } | undefined;
  ManagedUser: { userId: string };
  UserContent: { userId: string };
  RiskKeywords: undefined;
  Takedowns: undefined;
};

const requires = { signIn: true, role: 'moderator' } as const;

export const moderationRoutes: RouteTable<ModerationParamList> = {
  Moderation: { component: ModerationScreen, path: 'moderation', requires },
  ManagedUser: { component: ManagedUserScreen, path: 'moderation/users/:userId', requires },
  UserContent: { component: UserContentScreen, path: 'moderation/users/:userId/content', requires },
  RiskKeywords: { component: RiskKeywordsScreen, path: 'moderation/keywords', requires },
  Takedowns: { component: TakedownsScreen, path: 'moderation/takedowns', requires },
};
