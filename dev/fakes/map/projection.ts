import type { Coordinates } from '@/lib/geo/coordinates';

export type Pixel = { x: number; y: number };

/** The centre of the sample town in GCJ-02. */
const ORIGIN: Coordinates = { lat: 30.85626, lng: 120.25102 };

/** About 1.5 m per pixel. */
const PIXELS_PER_LAT_DEGREE = 74_000;
const PIXELS_PER_LNG_DEGREE = PIXELS_PER_LAT_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180);

export function convertToPixel({ lat, lng }: Coordinates): Pixel {
  return {
    x: (lng - ORIGIN.lng) * PIXELS_PER_LNG_DEGREE,
    y: (ORIGIN.lat - lat) * PIXELS_PER_LAT_DEGREE,
  };
}

export function convertToCoordinates({ x, y }: Pixel): Coordinates {
  return {
    lat: ORIGIN.lat - y / PIXELS_PER_LAT_DEGREE,
    lng: ORIGIN.lng + x / PIXELS_PER_LNG_DEGREE,
  };
}
