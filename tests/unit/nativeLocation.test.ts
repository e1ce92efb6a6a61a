import { LocationManager } from '@maplibre/maplibre-react-native';
import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { nativeLocation } from '@/adapters/location';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('@maplibre/maplibre-react-native', () => ({
  LocationManager: { addListener: jest.fn(), removeListener: jest.fn() },
}));

const getCurrentPosition = jest.mocked(Location.getCurrentPositionAsync);
const locationManager = jest.mocked(LocationManager);

function buildPosition(latitude: number, ageMs = 0) {
  const unused = {
    accuracy: 5,
    altitude: null,
    altitudeAccuracy: null,
    heading: null,
    speed: null,
  };
  return { coords: { latitude, longitude: 120.25, ...unused }, timestamp: Date.now() - ageMs };
}

function emitSystemPosition(position: ReturnType<typeof buildPosition>) {
  locationManager.addListener.mock.lastCall?.[0](position);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);
  getCurrentPosition.mockReturnValue(new Promise(() => {}));
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  ['granted', { granted: true, status: 'granted', canAskAgain: true }],
  ['undetermined', { granted: false, status: 'undetermined', canAskAgain: true }],
  ['denied', { granted: false, status: 'denied', canAskAgain: true }],
  ['blocked', { granted: false, status: 'denied', canAskAgain: false }],
])('the permission is %s for %j', async (expected, response) => {
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue(response as Location.LocationPermissionResponse);

  expect(await nativeLocation.getPermission()).toBe(expected);
});

test('the position comes from expo-location', async () => {
  getCurrentPosition.mockResolvedValue(buildPosition(30.86));

  expect(await nativeLocation.getPosition()).toEqual({ lat: 30.86, lng: 120.25 });
});

test('no position within 10 s gives null', async () => {
  const position = nativeLocation.getPosition();

  jest.advanceTimersByTime(10_000);

  expect(await position).toBeNull();
});

test('on iOS, a failure gives null without MapLibre', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  getCurrentPosition.mockRejectedValue(new Error('Location services are disabled'));

  expect(await nativeLocation.getPosition()).toBeNull();
  expect(locationManager.addListener).not.toHaveBeenCalled();
});

describe('on Android without Play services', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    getCurrentPosition.mockRejectedValue(new Error('Play services are unavailable'));
  });

  test('the position comes from the system provider', async () => {
    const position = nativeLocation.getPosition();
    await jest.advanceTimersByTimeAsync(3000);

    emitSystemPosition(buildPosition(30.87));

    expect(await position).toEqual({ lat: 30.87, lng: 120.25 });
  });

  test('an hour-old position is skipped', async () => {
    const position = nativeLocation.getPosition();

    emitSystemPosition(buildPosition(31.5, 3_600_000));
    emitSystemPosition(buildPosition(30.87));

    expect(await position).toMatchObject({ lat: 30.87 });
  });

  test('the system provider stops at the timeout', () => {
    void nativeLocation.getPosition();

    jest.advanceTimersByTime(10_000);

    expect(locationManager.removeListener.mock.calls).toEqual(
      locationManager.addListener.mock.calls,
    );
  });

  test('Expo Go does not use MapLibre', async () => {
    jest.mocked(isRunningInExpoGo).mockReturnValue(true);

    expect(await nativeLocation.getPosition()).toBeNull();
    expect(locationManager.addListener).not.toHaveBeenCalled();
  });
});
