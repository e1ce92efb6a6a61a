import type { CourierPoint, CourierPointType } from '@/lib/api/couriers';
import type { Coordinates } from '@/lib/geo/coordinates';
import { sortByDistance } from '@/lib/geo/distance';

export type DirectoryEntry = { point: CourierPoint; distanceKm?: number };
export type DirectoryFilter = { type: CourierPointType | null; searchText: string };

/** Nearest first with a position; otherwise in the server's order, which is by name. */
export function sortEntries(
  points: readonly CourierPoint[],
  position?: Coordinates,
): DirectoryEntry[] {
  return position ? sortByDistance(points, position) : points.map((point) => ({ point }));
}

function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** Keeps the points of `type` whose name or address contains each word of `searchText`. */
export function filterEntries(
  entries: readonly DirectoryEntry[],
  { type, searchText }: DirectoryFilter,
): DirectoryEntry[] {
  const terms = normalizeText(searchText).split(/\s+/).filter(Boolean);
  return entries.filter(({ point }) => {
    if (type !== null && point.type !== type) return false;
    if (terms.length === 0) return true;
    const searchableText = normalizeText(`${point.name}|${point.addressText}`).replace(/\s/g, '');
    return terms.every((term) => searchableText.includes(term));
  });
}
