import type { RouteTable } from '../routeDefinition';

export type AssistantParamList = {
  Assistant: undefined;
};

export const assistantRoutes: RouteTable<AssistantParamList> = {};
