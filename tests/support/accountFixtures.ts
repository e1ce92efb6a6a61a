import { createUser, type TestUser } from './testApi';

/** Submits a nickname and has a moderator approve it, or reject it with `rejectReason`. */
export async function decideProfileChange(
  owner: TestUser,
  nickname: string,
  rejectReason?: string,
) {
  const { profileChange } = await owner.api.put('/me/profile', { body: { nickname } });
  if (!profileChange) throw new Error(`PUT /me/profile with "${nickname}" created no change`);
  const moderator = await createUser({ roles: ['moderator'] });
  await moderator.api.post('/moderation/decisions', {
    body: {
      targetType: 'profile',
      targetId: profileChange.id,
      contentVersion: profileChange.contentVersion,
      decision: rejectReason ? 'reject' : 'approve',
      reason: rejectReason,
    },
  });
}

export async function blockNewUser(blocker: TestUser, nickname: string): Promise<void> {
  const { user } = await createUser({ nickname });
  await blocker.api.put('/me/blocks/{userId}', { path: { userId: user.id } });
}

/** Returns a code that differs from `code` in its first digit. */
export function createWrongCode(code: string): string {
  return (code.startsWith('0') ? '1' : '0') + code.slice(1);
}
