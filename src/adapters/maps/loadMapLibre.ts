import type * as MapLibre from '@maplibre/maplibre-react-native';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

export function isMapLibreAvailable(): boolean {
  return Platform.OS === 'android' && !isRunningInExpoGo();
}

/** The package throws on import where its native module is absent, so it is loaded on demand. */
export function loadMapLibre(): typeof MapLibre {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@maplibre/maplibre-react-native');
}
