import * as Location from 'expo-location';

import type { Coordinates } from '@/lib/geo/coordinates';

import { isMapLibreAvailable, loadMapLibre } from './maps/loadMapLibre';

/** `blocked` is a denial that only the system settings can reverse. */
export type LocationPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface LocationAdapter {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt for foreground access, unless it is granted or blocked. */
  requestPermission(): Promise<LocationPermission>;
  /** Resolves to a WGS-84 position, or to null if none is available within 10 s. */
  getPosition(): Promise<Coordinates | null>;
}

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 120_000;

type DevicePosition = { coords: { latitude: number; longitude: number }; timestamp: number };

function convertPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) return 'granted';
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

/**
 * On Android, expo-location needs Play services and can wait forever without them. MapLibre reads
 * the system provider, so it runs at the same time and the first position wins.
 */
function getPosition(): Promise<Coordinates | null> {
  const fallback = isMapLibreAvailable() ? loadMapLibre().LocationManager : null;
  return new Promise((resolve) => {
    const timer = setTimeout(() => finish(null), POSITION_TIMEOUT_MS);

    function finish(position: DevicePosition | null) {
      clearTimeout(timer);
      fallback?.removeListener(finishIfRecent);
      resolve(position && { lat: position.coords.latitude, lng: position.coords.longitude });
    }

    // MapLibre gives a new listener its last position at once, however old that is.
    function finishIfRecent(position: DevicePosition) {
      if (Date.now() - position.timestamp <= MAX_POSITION_AGE_MS) finish(position);
    }

    fallback?.addListener(finishIfRecent);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }).then(finish, () => {
      if (!fallback) finish(null);
    });
  });
}

export const nativeLocation: LocationAdapter = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(convertPermission),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertPermission),
  getPosition,
};
