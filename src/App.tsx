import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from '@/adapters/adapters';
import { AdaptersContext } from '@/adapters/AdaptersContext';
import { OverlayHost } from '@/components/overlay/OverlayHost';
import { createQueryClient } from '@/lib/api/queryClient';
import { BackgroundServices } from '@/lifecycle/BackgroundServices';
import { useLanguageSync } from '@/lifecycle/useLanguageSync';
import { useStartup } from '@/lifecycle/useStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashScreen } from '@/screens/system/CrashScreen';

void preventAutoHideAsync();

interface AppProps {
  apiUrl: string;
  adapters: Adapters;
}

export function App({ apiUrl, adapters }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const [hasRecovered, setHasRecovered] = useState(false);
  useLanguageSync();
  const isReady = useStartup(apiUrl, adapters, queryClient);
  if (!isReady) return null;

  function handleRenderError(error: unknown): void {
    adapters.crashReporter.reportError(error);
    hideSplashScreen();
  }

  // Cached data or the launch link may be what failed to render.
  function recoverFromError(): void {
    queryClient.removeQueries({ type: 'inactive' });
    setHasRecovered(true);
  }

  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <BackgroundServices />
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={handleRenderError}
                onReset={recoverFromError}
              >
                <RootNavigator ignoresLaunchLink={hasRecovered} onReady={hideSplashScreen} />
                <OverlayHost />
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AdaptersContext>
  );
}
