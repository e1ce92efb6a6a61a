import { renderApp } from './renderApp';
import { createUser } from './testApi';

/** Opens the app at `path` as a new moderator. */
export async function renderAsModerator(path: string) {
  const moderator = await createUser({ roles: ['moderator'] });
  return { moderator, app: await renderApp({ user: moderator, path }) };
}
