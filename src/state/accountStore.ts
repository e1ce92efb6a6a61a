import { useCallback } from 'react';

import { createDeviceStore } from './createDeviceStore';
import { useSession } from './session';

const GUEST_ID = 'guest';

type Update<Value> = Value | ((current: Value) => Value);

interface AccountStoreOptions<Value> {
  /** Moves a guest's value into the account that signs in. Without it the guest keeps the value. */
  mergeGuestValue?: (guestValue: Value, accountValue: Value) => Value;
}

interface RegisteredStore {
  adoptGuestValue(accountId: string): void;
  deleteValue(accountId: string): unknown;
}

const registeredStores: RegisteredStore[] = [];

function useAccountId(): string {
  return useSession((session) => session.user?.id ?? GUEST_ID);
}

function getCurrentAccountId(): string {
  return useSession.getState().user?.id ?? GUEST_ID;
}

/** Creates a persisted JSON value of which each account, and the guest, has a separate copy. */
export function createAccountStore<Value>(
  name: string,
  initialValue: Value,
  { mergeGuestValue }: AccountStoreOptions<Value> = {},
) {
  const useValues = createDeviceStore<Record<string, Value>>(name, {});

  function readValue(accountId: string): Value {
    return useValues.getState()[accountId] ?? initialValue;
  }

  function writeValue(accountId: string, update: Update<Value>): void {
    const value = update instanceof Function ? update(readValue(accountId)) : update;
    useValues.setState({ [accountId]: value });
  }

  function deleteValue(accountId: string): Value | undefined {
    const { [accountId]: deletedValue, ...remainingValues } = useValues.getState();
    useValues.setState(remainingValues, true);
    return deletedValue;
  }

  function adoptGuestValue(accountId: string): void {
    const guestValue = useValues.getState()[GUEST_ID];
    if (!mergeGuestValue || guestValue === undefined) return;
    writeValue(accountId, mergeGuestValue(guestValue, readValue(accountId)));
    deleteValue(GUEST_ID);
  }

  /** The setter is bound to the rendering account, so a late write cannot reach another one. */
  function useSetValue(): (update: Update<Value>) => void {
    const accountId = useAccountId();
    return useCallback((update) => writeValue(accountId, update), [accountId]);
  }

  function useValue(): [Value, (update: Update<Value>) => void] {
    const accountId = useAccountId();
    return [useValues((values) => values[accountId] ?? initialValue), useSetValue()];
  }

  registeredStores.push({ adoptGuestValue, deleteValue });
  return {
    useValue,
    useSetValue,
    getValue: () => readValue(getCurrentAccountId()),
    setValue: (update: Update<Value>) => writeValue(getCurrentAccountId(), update),
  };
}

export function adoptGuestValues(accountId: string): void {
  registeredStores.forEach((store) => store.adoptGuestValue(accountId));
}

/** Returns the deleted values. */
export function deleteAccountValues(accountId: string): unknown[] {
  return registeredStores.map((store) => store.deleteValue(accountId));
}
