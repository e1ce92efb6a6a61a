import type { RouteTable } from '../routeDefinition';

export type ModerationParamList = {
  Moderation: undefined;
};

export const moderationRoutes: RouteTable<ModerationParamList> = {};
