import { Platform } from 'react-native';

import { buildConfig } from '@/constants/buildConfig';
import type { Datum } from '@/lib/geo/coordinates';

import { isMapLibreAvailable } from './maps/loadMapLibre';
import { MapLibreMapView } from './maps/MapLibreMapView';
import type { MapProvider } from './maps/mapProvider';
import { SystemMapView } from './maps/SystemMapView';

/** The operator's self-hosted map style and the datum of its tiles. */
export interface MapStyleConfig {
  styleUrl?: string;
  datum: Datum;
}

export interface MapAdapter {
  /** Returns null when the device cannot show a map. */
  selectProvider(config: MapStyleConfig | undefined): MapProvider | null;
}

/** Apple and Google draw China in GCJ-02, whatever the datum of the operator's style is. */
const systemProvider: MapProvider = { View: SystemMapView, datum: 'gcj02' };

export const nativeMap: MapAdapter = {
  selectProvider(config) {
    if (Platform.OS === 'ios') return systemProvider;
    if (config?.styleUrl && isMapLibreAvailable()) {
      return { View: MapLibreMapView, datum: config.datum };
    }
    // On Android, react-native-maps crashes in a build without a Google key.
    return buildConfig.hasGoogleMapsKey ? systemProvider : null;
  },
};
