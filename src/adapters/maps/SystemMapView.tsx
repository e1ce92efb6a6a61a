import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';

import type { MapViewProps } from './mapProvider';

/** About 700 m. */
const REGION_SPAN_DEGREES = 0.006;

/** Apple Maps on iOS, Google Maps on Android. */
export function SystemMapView({ center, pin, onPinChange, pinColor, isDark }: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const isInteractive = onPinChange !== undefined;

  useEffect(() => {
    mapRef.current?.animateCamera({ center: { latitude: center.lat, longitude: center.lng } });
  }, [center.lat, center.lng]);

  function reportPin({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) {
    onPinChange?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude: center.lat,
        longitude: center.lng,
        latitudeDelta: REGION_SPAN_DEGREES,
        longitudeDelta: REGION_SPAN_DEGREES,
      }}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={reportPin}
      onPoiClick={reportPin}
    >
      <Marker
        coordinate={{ latitude: pin.lat, longitude: pin.lng }}
        pinColor={pinColor}
        draggable={isInteractive}
        stopPropagation
        onDragEnd={reportPin}
      />
    </MapView>
  );
}
