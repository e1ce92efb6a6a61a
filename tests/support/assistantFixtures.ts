import { createUser, type TestUser } from './testApi';

/** What the development server's transcriber returns for every recording. */
export const FAKE_TRANSCRIPT = '纯棉儿童卫衣，90到140码，100件起订';

/** Creates a user who has consented to the AI provider. */
export async function createAssistantUser(): Promise<TestUser> {
  const user = await createUser();
  await user.api.post('/me/ai-consent');
  return user;
}

export async function exhaustRequestQuota({ api }: TestUser): Promise<void> {
  const { remainingRequests } = await api.get('/ai/status');
  for (let count = 0; count < remainingRequests; count += 1) {
    await api.post('/ai/chat', { body: { text: '租房签约前要注意什么？' } });
  }
}
