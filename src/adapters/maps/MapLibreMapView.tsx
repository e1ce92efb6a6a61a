import type { LngLat } from '@maplibre/maplibre-react-native';
import { StyleSheet } from 'react-native';

import { loadMapLibre } from './loadMapLibre';
import { MapPin } from './MapPin';
import type { MapViewProps } from './mapProvider';

const INITIAL_ZOOM = 15.5;
const CAMERA_DURATION_MS = 400;

/** Draws the operator's self-hosted style and needs no Play services. */
export function MapLibreMapView({ center, pin, onPinChange, pinColor, styleUrl }: MapViewProps) {
  const { Camera, Map, ViewAnnotation } = loadMapLibre();
  const isInteractive = onPinChange !== undefined;
  if (!styleUrl) throw new Error('MapLibreMapView requires styleUrl');

  function reportPin({ nativeEvent: { lngLat } }: { nativeEvent: { lngLat: LngLat } }) {
    onPinChange?.({ lat: lngLat[1], lng: lngLat[0] });
  }

  return (
    <Map
      style={StyleSheet.absoluteFill}
      mapStyle={styleUrl}
      // A surface view would ignore the rounded corners of its parent.
      androidView="texture"
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      logo={false}
      onPress={reportPin}
    >
      <Camera
        initialViewState={{ center: [center.lng, center.lat], zoom: INITIAL_ZOOM }}
        center={[center.lng, center.lat]}
        easing="ease"
        duration={CAMERA_DURATION_MS}
      />
      <ViewAnnotation
        lngLat={[pin.lng, pin.lat]}
        anchor="bottom"
        draggable={isInteractive}
        onDragEnd={reportPin}
      >
        <MapPin color={pinColor} />
      </ViewAnnotation>
    </Map>
  );
}
