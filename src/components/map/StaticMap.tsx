import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useMapAvailability } from '@/hooks/useMapAvailability';
import type { Coordinates } from '@/lib/geo/coordinates';

import { TownMap } from './TownMap';

type StaticMapProps = {
  coordinates: Coordinates;
  height: number;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
};

/** A map picture with a pin, which acts as one button. Renders nothing without a map. */
export function StaticMap({ coordinates, height, label, onPress }: StaticMapProps) {
  const hasMap = useMapAvailability();
  if (!hasMap) return null;
  return (
    <Touchable aria-label={label} onPress={onPress} style={{ height }}>
      <View aria-hidden style={styles.map}>
        <TownMap center={coordinates} pin={coordinates} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden', pointerEvents: 'none' } });
