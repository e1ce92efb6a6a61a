import { Map as MapLibreMap, ViewAnnotation } from '@maplibre/maplibre-react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { nativeMap } from '@/adapters/map';
import { MapLibreMapView } from '@/adapters/maps/MapLibreMapView';
import { SystemMapView } from '@/adapters/maps/SystemMapView';
import { buildConfig } from '@/constants/buildConfig';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  ViewAnnotation: 'ViewAnnotation',
}));

const styleUrl = 'https://maps.example.com/style.json';

describe('selectProvider', () => {
  const system = { View: SystemMapView, datum: 'gcj02' };
  const mapLibre = { View: MapLibreMapView, datum: 'wgs84' };
  afterEach(() => jest.restoreAllMocks());

  test.each([
    { device: 'iOS', os: 'ios', styleUrl, expected: system },
    {
      device: 'Android with a style and a key',
      os: 'android',
      styleUrl,
      hasKey: true,
      expected: mapLibre,
    },
    { device: 'Android with a key', os: 'android', hasKey: true, expected: system },
    { device: 'Android with neither', os: 'android', expected: null },
    { device: 'Expo Go on Android', os: 'android', styleUrl, isExpoGo: true, expected: null },
  ])('on $device', ({ os, styleUrl, hasKey, isExpoGo = false, expected }) => {
    jest.replaceProperty(Platform, 'OS', os as 'ios' | 'android');
    jest.mocked(isRunningInExpoGo).mockReturnValue(isExpoGo);
    buildConfig.hasGoogleMapsKey = hasKey;

    expect(nativeMap.selectProvider({ styleUrl, datum: 'wgs84' })).toEqual(expected);
  });
});

describe('map views', () => {
  const point = { lat: 30.86, lng: 120.25 };
  const props = { center: point, pin: point, pinColor: 'purple', isDark: false, styleUrl };

  test('the system map reports the end of a drag', () => {
    const onPinChange = jest.fn();
    render(<SystemMapView {...props} onPinChange={onPinChange} />);
    const nativeEvent = { coordinate: { latitude: 30.87, longitude: 120.26 } };

    fireEvent(screen.UNSAFE_getByType(Marker), 'dragEnd', { nativeEvent });

    expect(onPinChange).toHaveBeenCalledWith({ lat: 30.87, lng: 120.26 });
  });

  test('the system map is static without onPinChange', () => {
    render(<SystemMapView {...props} />);

    expect(screen.UNSAFE_getByType(MapView).props.scrollEnabled).toBe(false);
    expect(screen.UNSAFE_getByType(Marker).props.draggable).toBe(false);
  });

  test('MapLibre gets the longitude first', () => {
    render(<MapLibreMapView {...props} />);

    expect(screen.UNSAFE_getByType(ViewAnnotation).props.lngLat).toEqual([120.25, 30.86]);
  });

  test('MapLibre reports a tap', () => {
    const onPinChange = jest.fn();
    render(<MapLibreMapView {...props} onPinChange={onPinChange} />);

    fireEvent(screen.UNSAFE_getByType(MapLibreMap), 'press', {
      nativeEvent: { lngLat: [120.26, 30.87] },
    });

    expect(onPinChange).toHaveBeenCalledWith({ lat: 30.87, lng: 120.26 });
  });
});
