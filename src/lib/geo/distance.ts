import type { Coordinates } from './coordinates';

/** The IUGG mean radius. */
const EARTH_RADIUS_KM = 6371.0088;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosines * lngSine * lngSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function formatDistance(distanceKm: number): string {
  return `${distanceKm.toFixed(1)} km`;
}

/** Returns `points` nearest first. Points at the same distance keep their order. */
export function sortByDistance<Point extends Coordinates>(
  points: readonly Point[],
  origin: Coordinates,
): { point: Point; distanceKm: number }[] {
  return points
    .map((point) => ({ point, distanceKm: getDistanceKm(origin, point) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}
