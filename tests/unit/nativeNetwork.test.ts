import { waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

import { nativeNetwork } from '@/adapters/network';

import { failRequests } from '../support/mockServer';
import { getTestApiUrl } from '../support/testApi';

// NetInfo's own JavaScript runs; only its native module is replaced.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const WIFI = { type: 'wifi', isConnected: true };
const NO_NETWORK = { type: 'none', isConnected: false };

const getCurrentState: jest.Mock = NativeModules.RNCNetInfo.getCurrentState;
const onChange = jest.fn();
let stopWatching: () => void;

function startWatching(nativeState: object): void {
  getCurrentState.mockResolvedValue(nativeState);
  stopWatching = nativeNetwork.watchReachability(`${getTestApiUrl()}/healthz`, onChange);
}

function emitNativeState(nativeState: object): void {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState);
}

async function waitForReachability(isReachable: boolean): Promise<void> {
  await waitFor(() => expect(onChange).toHaveBeenLastCalledWith(isReachable));
}

afterEach(() => {
  stopWatching();
  onChange.mockClear();
});

test("a network that fails Android's own check is reachable while the server answers", async () => {
  startWatching(WIFI);
  await waitForReachability(true);
  onChange.mockClear();

  emitNativeState({ type: 'cellular', isConnected: true, isInternetReachable: false });

  await waitForReachability(true);
  expect(onChange).not.toHaveBeenCalledWith(false);
});

test('a Wi-Fi login page is unreachable', async () => {
  failRequests('get', '/healthz', 200);

  startWatching({ ...WIFI, isInternetReachable: true });

  await waitForReachability(false);
});

test('airplane mode is reported at once', async () => {
  startWatching(WIFI);
  await waitForReachability(true);

  emitNativeState(NO_NETWORK);

  expect(onChange).toHaveBeenLastCalledWith(false);
});

test('a network joined in the background is noticed on resume', async () => {
  startWatching(NO_NETWORK);
  await waitForReachability(false);
  getCurrentState.mockResolvedValue(WIFI);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  await waitForReachability(true);
});
