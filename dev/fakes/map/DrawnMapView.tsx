import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { MapPin, PIN_HEIGHT, PIN_WIDTH } from '@/adapters/maps/MapPin';
import type { MapViewProps } from '@/adapters/maps/mapProvider';

import { convertToCoordinates, convertToPixel, type Pixel } from './projection';
import { StreetGrid } from './StreetGrid';

const TAP_TOLERANCE = 4;
const NO_OFFSET: Pixel = { x: 0, y: 0 };

type Drag = { target: 'pin' | 'map'; pageStart: Pixel; viewStart: Pixel; offset: Pixel };

function addPixels(first: Pixel, second: Pixel): Pixel {
  return { x: first.x + second.x, y: first.y + second.y };
}

function subtractPixels(first: Pixel, second: Pixel): Pixel {
  return { x: first.x - second.x, y: first.y - second.y };
}

/** A drawn street map that pans and whose pin moves by a drag or a tap. */
export function DrawnMapView({ center, pin, onPinChange, pinColor }: MapViewProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [panOffset, setPanOffset] = useState(NO_OFFSET);
  const [drag, setDrag] = useState<Drag | null>(null);

  const mapOffset = addPixels(panOffset, drag?.target === 'map' ? drag.offset : NO_OFFSET);
  const camera = subtractPixels(convertToPixel(center), mapOffset);
  const topLeft = subtractPixels(camera, { x: size.width / 2, y: size.height / 2 });
  const pinPixel = addPixels(convertToPixel(pin), drag?.target === 'pin' ? drag.offset : NO_OFFSET);
  const pinInView = subtractPixels(pinPixel, topLeft);

  function startDrag({
    nativeEvent: { pageX, pageY, locationX, locationY },
  }: GestureResponderEvent) {
    const distanceToPin = Math.hypot(
      locationX - pinInView.x,
      locationY - pinInView.y + PIN_HEIGHT / 2,
    );
    setDrag({
      target: distanceToPin < PIN_WIDTH ? 'pin' : 'map',
      pageStart: { x: pageX, y: pageY },
      viewStart: { x: locationX, y: locationY },
      offset: NO_OFFSET,
    });
  }

  function continueDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    if (drag) setDrag({ ...drag, offset: subtractPixels({ x: pageX, y: pageY }, drag.pageStart) });
  }

  function finishDrag() {
    if (!drag) return;
    const isTap = Math.hypot(drag.offset.x, drag.offset.y) < TAP_TOLERANCE;
    if (drag.target === 'pin') onPinChange?.(convertToCoordinates(pinPixel));
    else if (isTap) onPinChange?.(convertToCoordinates(addPixels(topLeft, drag.viewStart)));
    else setPanOffset(mapOffset);
    setDrag(null);
  }

  return (
    <View
      testID={onPinChange ? 'interactive-map' : 'static-map'}
      style={[StyleSheet.absoluteFill, styles.map]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => onPinChange !== undefined}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      onResponderRelease={finishDrag}
      onResponderTerminate={() => setDrag(null)}
    >
      <View aria-hidden style={styles.layer}>
        <StreetGrid centerX={camera.x} centerY={camera.y} width={size.width} height={size.height} />
      </View>
      <View
        testID="map-pin"
        style={[styles.layer, { left: pinInView.x - PIN_WIDTH / 2, top: pinInView.y - PIN_HEIGHT }]}
      >
        <MapPin color={pinColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', userSelect: 'none' },
  layer: { position: 'absolute', pointerEvents: 'none' },
});
