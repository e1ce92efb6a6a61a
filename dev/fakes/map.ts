import type { MapAdapter } from '@/adapters/map';
import type { MapProvider } from '@/adapters/maps/mapProvider';

import { DrawnMapView } from './map/DrawnMapView';

/** Uses GCJ-02 like the maps of real phones in China, so that a missing conversion shows. */
const drawnProvider: MapProvider = { View: DrawnMapView, datum: 'gcj02' };

export function createFakeMap({ isAvailable = true } = {}): MapAdapter {
  return { selectProvider: () => (isAvailable ? drawnProvider : null) };
}
