import gcoord from 'gcoord';

/** A position in decimal degrees. It is WGS-84 everywhere except inside a map view or a map link. */
export type Coordinates = { lat: number; lng: number };

export type Datum = 'wgs84' | 'gcj02';

const GCOORD_SYSTEMS = { wgs84: gcoord.WGS84, gcj02: gcoord.GCJ02 } as const;

/** Six decimal places resolve about 0.1 m. */
const DECIMAL_SCALE = 1e6;

function roundDegrees(degrees: number): number {
  return Math.round(degrees * DECIMAL_SCALE) / DECIMAL_SCALE;
}

export function convertDatum(coordinates: Coordinates, from: Datum, to: Datum): Coordinates {
  const position: [number, number] = [coordinates.lng, coordinates.lat];
  const [lng, lat] = gcoord.transform(position, GCOORD_SYSTEMS[from], GCOORD_SYSTEMS[to]);
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

/** Returns the coordinates of a resource whose `lat` and `lng` are optional, or null. */
export function getCoordinates({ lat, lng }: Partial<Coordinates>): Coordinates | null {
  return lat === undefined || lng === undefined ? null : { lat, lng };
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
