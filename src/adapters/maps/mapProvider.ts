import type { ComponentType } from 'react';

import type { Coordinates, Datum } from '@/lib/geo/coordinates';

/** Every coordinate here is in the datum of the provider. */
export interface MapViewProps {
  /** The camera moves here whenever the value changes. */
  center: Coordinates;
  pin: Coordinates;
  /** Called after a drag of the pin or a tap on the map. Without it the map is a static picture. */
  onPinChange?: (pin: Coordinates) => void;
  pinColor: string;
  isDark: boolean;
  styleUrl?: string;
}

export interface MapProvider {
  View: ComponentType<MapViewProps>;
  /** The datum of the provider's tiles. */
  datum: Datum;
}
