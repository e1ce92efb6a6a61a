import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { AppState, BackHandler, Linking, type AppStateStatus } from 'react-native';

import { App } from '@/App';
import { resolveConfirmation } from '@/components/overlay/confirmAction';
import { hideToast } from '@/components/overlay/toast';
import { APP_LINK_PREFIX } from '@/constants/links';

import { interceptRequests } from './mockServer';
import { createStoredState, SESSION_TOKEN_KEY, type DeviceOptions } from './storedState';
import { createTestAdapters, type TestAdapters } from './testAdapters';
import { getTestApiUrl } from './testApi';

interface RenderOptions extends DeviceOptions {
  /** Launches through a deep link, such as "news" or "listings/<id>". */
  path?: string;
  offline?: boolean;
  adapters?: Partial<TestAdapters>;
}

/** Replaces a native event source's `addEventListener` and returns its live list of listeners. */
function captureListeners<Listener>(source: { addEventListener: unknown }): Listener[] {
  const listeners: Listener[] = [];
  source.addEventListener = (_event: string, listener: Listener) => {
    listeners.push(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener) >>> 0, 1) };
  };
  return listeners;
}

/** Renders the whole app in English on a fresh device, against the development server. */
export async function renderApp(options: RenderOptions = {}) {
  const adapters = { ...createTestAdapters(), ...options.adapters };
  const backListeners = captureListeners<() => boolean>(BackHandler);
  const linkListeners = captureListeners<(event: { url: string }) => void>(Linking);
  const appStateListeners = captureListeners<(state: AppStateStatus) => void>(AppState);
  let restoreRequests = () => {};

  async function launch(path?: string): Promise<void> {
    // These live in module state, which a real launch starts without.
    focusManager.setFocused(true);
    hideToast();
    resolveConfirmation(false);
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? APP_LINK_PREFIX + path : null);
    render(<App apiUrl={getTestApiUrl()} adapters={adapters} />);
    await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
  }

  async function setOnline(isOnline: boolean): Promise<void> {
    restoreRequests();
    if (!isOnline) restoreRequests = interceptRequests('all', '/*', () => HttpResponse.error());
    await act(async () => adapters.network.setReachable(isOnline));
  }

  await AsyncStorage.multiSet(createStoredState(options));
  if (options.user) await adapters.secureStorage.setItem(SESSION_TOKEN_KEY, options.user.token);
  await setOnline(!options.offline);
  await launch(options.path);

  return {
    adapters,
    /** Switches airplane mode for the app; `TestUser.api` still reaches the server. */
    setOnline,
    /** Kills and relaunches the app; only what it stored on the device remains. */
    async restart(path?: string): Promise<void> {
      screen.unmount();
      await launch(path);
    },
    openLink: (path: string) =>
      act(async () => linkListeners.forEach((notify) => notify({ url: APP_LINK_PREFIX + path }))),
    /** As on Android, the newest listener that returns true consumes the press. */
    pressAndroidBack: () =>
      act(async () => void [...backListeners].reverse().some((handleBack) => handleBack())),
    setAppState: (state: AppStateStatus) =>
      act(async () => appStateListeners.forEach((notify) => notify(state))),
  };
}

/** Waits until the stored query cache, which is written at most once a second, contains `text`. */
export async function waitForPersistedText(text: string): Promise<void> {
  await waitFor(async () => expect(await AsyncStorage.getItem('query-cache')).toContain(text));
}
