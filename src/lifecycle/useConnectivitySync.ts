import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import { resolveApiPath } from '@/lib/api/client';

/** Tells the query cache when the server is reachable and when the app is in the foreground. */
export function useConnectivitySync(): void {
  const { network } = useAdapters();

  useEffect(
    () =>
      network.watchReachability(resolveApiPath('/healthz'), (isReachable) =>
        onlineManager.setOnline(isReachable),
      ),
    [network],
  );

  useEffect(() => {
    // "inactive" covers permission dialogs and the app switcher, so it counts as foreground.
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
}
