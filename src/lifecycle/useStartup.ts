import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { QueryClient } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import type { Adapters } from '@/adapters/adapters';
import { setApiUrl } from '@/lib/api/client';
import { restoreQueryCache } from '@/lib/api/queryPersistence';
import { termsQuery } from '@/lib/api/terms';
import { hydrateDeviceStores } from '@/state/createDeviceStore';
import { restoreSessionToken, useSession } from '@/state/session';

async function restoreState(adapters: Adapters, queryClient: QueryClient): Promise<void> {
  await hydrateDeviceStores();
  await restoreSessionToken(adapters.secureStorage);
  await restoreQueryCache(queryClient, useSession.getState().user?.id);
}

/** Loads fonts and stored state behind the splash screen. Returns true once that has settled. */
export function useStartup(apiUrl: string, adapters: Adapters, queryClient: QueryClient): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    setApiUrl(apiUrl);
    // After a failure the app still starts, with system fonts or an empty cache.
    void Promise.allSettled([
      loadFonts({ Inter_600SemiBold, Inter_700Bold, ...Ionicons.font }),
      restoreState(adapters, queryClient),
    ]).then(() => {
      void queryClient.prefetchQuery(termsQuery);
      setIsReady(true);
    });
  }, [apiUrl, adapters, queryClient]);

  return isReady;
}
