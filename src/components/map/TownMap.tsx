import { useAdapters } from '@/adapters/AdaptersContext';
import { useTheme } from '@/hooks/useTheme';
import { useConfig } from '@/lib/api/config';
import { convertDatum, type Coordinates } from '@/lib/geo/coordinates';

type TownMapProps = {
  center: Coordinates;
  pin: Coordinates;
  /** Without it the map is a static picture. */
  onPinChange?: (pin: Coordinates) => void;
};

/**
 * Fills its parent with the device's map, or renders nothing if there is none.
 * Its props are WGS-84: this is the only component that converts to and from the tiles' datum.
 */
export function TownMap({ center, pin, onPinChange }: TownMapProps) {
  const { map } = useAdapters();
  const { colors, isDark } = useTheme();
  const mapConfig = useConfig().data?.map;
  const provider = map.selectProvider(mapConfig);
  if (!provider) return null;

  const { View, datum } = provider;
  return (
    <View
      center={convertDatum(center, 'wgs84', datum)}
      pin={convertDatum(pin, 'wgs84', datum)}
      onPinChange={onPinChange && ((nextPin) => onPinChange(convertDatum(nextPin, datum, 'wgs84')))}
      pinColor={colors.accentFill}
      isDark={isDark}
      styleUrl={mapConfig?.styleUrl}
    />
  );
}
