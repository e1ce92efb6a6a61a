import { AssistantScreen } from '@/screens/assistant/AssistantScreen';

import type { RouteTable } from '../routeDefinition';

export type AssistantParamList = {
  Assistant: undefined;
};

export const assistantRoutes: RouteTable<AssistantParamList> = {
  Assistant: { component: AssistantScreen, path: 'assistant', requires: { signIn: true } },
};
