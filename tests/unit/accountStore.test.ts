import { act, renderHook } from '@testing-library/react-native';

import { adoptGuestValues, createAccountStore } from '@/state/accountStore';
import { endSession, expireSession, startSession } from '@/state/session';

function signInAs(id: string): void {
  const profile = { phone: '', nickname: '', roles: [], blockedUserIds: [], createdAt: '' };
  adoptGuestValues(id);
  startSession('token', { id, ...profile });
}

beforeEach(endSession);

test('a value is back after an expired session and a new sign-in', () => {
  const store = createAccountStore('draft', '');
  signInAs('first');
  store.setValue('Half-written');

  expireSession();
  signInAs('first');

  expect(store.getValue()).toBe('Half-written');
});

test("a late write by the previous account's screen does not reach the next account", () => {
  const store = createAccountStore('draft', '');
  signInAs('first');
  const setFirstValue = renderHook(store.useSetValue).result.current;

  act(() => signInAs('second'));
  setFirstValue('Half-written');

  expect(store.getValue()).toBe('');
});

test("a guest's value moves into the account that signs in", () => {
  const store = createAccountStore<string[]>('cart', [], {
    mergeGuestValue: (guestItems, accountItems) => [...accountItems, ...guestItems],
  });
  store.setValue(['noodles']);

  signInAs('first');
  expect(store.getValue()).toEqual(['noodles']);

  endSession();
  expect(store.getValue()).toEqual([]);
});
