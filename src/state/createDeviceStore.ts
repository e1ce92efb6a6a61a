import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const hydrators: (() => Promise<void> | void)[] = [];

/** Creates a zustand store that AsyncStorage keeps under `name`, without its `transientKeys`. */
export function createDeviceStore<State extends object>(
  name: string,
  initialState: State,
  transientKeys: (keyof State)[] = [],
) {
  const useStore = create<State>()(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      partialize: (state) =>
        Object.fromEntries(
          Object.entries(state).filter(([key]) => !transientKeys.includes(key as keyof State)),
        ),
      merge: (storedState) => ({ ...initialState, ...(storedState as Partial<State>) }),
    }),
  );
  hydrators.push(useStore.persist.rehydrate);
  return useStore;
}

/** Loads every store. The app awaits this before its first screen. */
export async function hydrateDeviceStores(): Promise<void> {
  await Promise.all(hydrators.map((hydrate) => hydrate()));
}
