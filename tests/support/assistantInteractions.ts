import { screen } from '@testing-library/react-native';

import { createAssistantUser } from './assistantFixtures';
import { renderApp } from './renderApp';
import { createFakeRecorder, type FakeRecorderState } from '../../dev/fakes/fakeRecorder';

/** Opens an empty conversation as a user who has consented. Recordings last 3 seconds. */
export async function openChat(recorderState?: Partial<FakeRecorderState>) {
  const user = await createAssistantUser();
  const recorder = createFakeRecorder({ durationMs: 3000, ...recorderState });
  const app = await renderApp({ user, path: 'assistant', adapters: { recorder } });
  await screen.findByText('What can I help with?');
  return { ...app, user, recorder };
}
