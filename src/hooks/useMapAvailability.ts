import { useAdapters } from '@/adapters/AdaptersContext';
import { useConfig } from '@/lib/api/config';

/** False on an Android phone that has neither the operator's map style nor Google Maps. */
export function useMapAvailability(): boolean {
  const { map } = useAdapters();
  return map.selectProvider(useConfig().data?.map) !== null;
}
