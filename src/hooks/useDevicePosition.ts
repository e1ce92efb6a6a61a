import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { LocationAdapter, LocationPermission } from '@/adapters/location';
import type { Coordinates } from '@/lib/geo/coordinates';

type PositionFailure = Exclude<LocationPermission, 'granted'> | 'unavailable';

export type PositionResult =
  | { position: Coordinates; failure?: undefined }
  | { position?: undefined; failure: PositionFailure };

// The query has no `persist` flag, so the position is kept in memory only.
const POSITION_QUERY_KEY = ['device-position'];
const POSITION_STALE_TIME_MS = 60_000;

async function readPosition(
  location: LocationAdapter,
  permission: LocationPermission,
): Promise<PositionResult> {
  if (permission !== 'granted') return { failure: permission };
  const position = await location.getPosition();
  return position ? { position } : { failure: 'unavailable' };
}

/** Reads the position if access is already granted. It never shows the permission prompt. */
export function useDevicePosition() {
  const { location } = useAdapters();
  return useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: async () => readPosition(location, await location.getPermission()),
    networkMode: 'always',
    // A failure is always stale, so that a change in the system settings applies on return.
    staleTime: ({ state }) => (state.data?.position ? POSITION_STALE_TIME_MS : 0),
    // No position is kept once no screen shows it.
    gcTime: 0,
  });
}

/** Asks for permission if needed, then reads the position. Call it from a user action only. */
export function useRequestPosition() {
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => readPosition(location, await location.requestPermission()),
    // A query created here would have the client's default `gcTime` and keep the position.
    onSuccess: (result) =>
      queryClient.setQueryData<PositionResult>(POSITION_QUERY_KEY, (current) => current && result),
  });
}
