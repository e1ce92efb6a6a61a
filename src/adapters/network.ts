import NetInfo from '@react-native-community/netinfo';
import { create as createHttpClient } from 'axios';
import { AppState } from 'react-native';

export interface NetworkAdapter {
  /** Reports whether `probeUrl` answers 204, until the returned function is called. */
  watchReachability(probeUrl: string, onChange: (isReachable: boolean) => void): () => void;
}

const REACHABLE_INTERVAL_MS = 30_000;
const UNREACHABLE_INTERVAL_MS = 5000;

const probeClient = createHttpClient({ timeout: 15_000, headers: { 'Cache-Control': 'no-cache' } });

/** Requests `probeUrl` now and at intervals, until the returned function is called. */
function startProbing(probeUrl: string, onResult: (isReachable: boolean) => void): () => void {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function sendProbe(): Promise<void> {
    const { signal } = controller;
    const response = await probeClient.get(probeUrl, { signal }).catch(() => null);
    if (signal.aborted) return;
    const isReachable = response?.status === 204;
    timer = setTimeout(sendProbe, isReachable ? REACHABLE_INTERVAL_MS : UNREACHABLE_INTERVAL_MS);
    onResult(isReachable);
  }

  void sendProbe();
  return () => {
    controller.abort();
    clearTimeout(timer);
  };
}

/**
 * Uses NetInfo's `isConnected` only. On Android its `isInternetReachable` repeats the system's check
 * of a Google host, which China blocks, even with `useNativeReachability: false`.
 */
export const nativeNetwork: NetworkAdapter = {
  watchReachability(probeUrl, onChange) {
    NetInfo.configure({ reachabilityShouldRun: () => false });
    let stopProbing = () => {};
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
      stopProbing();
      if (isConnected === false) onChange(false);
      else stopProbing = startProbing(probeUrl, onChange);
    });
    // iOS sends no network events to an app in the background.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void NetInfo.refresh();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribe();
      stopProbing();
    };
  },
};
