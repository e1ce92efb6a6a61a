import type { LocationAdapter, LocationPermission } from '@/adapters/location';
import type { Coordinates } from '@/lib/geo/coordinates';

export interface FakeLocationState {
  permission: LocationPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: LocationPermission;
  /** With null, the device finds no position. */
  position: Coordinates | null;
}

/** About 400 m from the centre of the sample town. */
export const SAMPLE_POSITION: Coordinates = { lat: 30.8612, lng: 120.2437 };

export function createFakeLocation(initialState: Partial<FakeLocationState> = {}) {
  const state: FakeLocationState = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    position: SAMPLE_POSITION,
    ...initialState,
  };
  const location = {
    ...state,
    promptCount: 0,
    getPermission: async () => location.permission,
    async requestPermission(): Promise<LocationPermission> {
      if (location.permission === 'undetermined' || location.permission === 'denied') {
        location.promptCount += 1;
        location.permission = location.promptAnswer;
      }
      return location.permission;
    },
    getPosition: async () => location.position,
  };
  return location satisfies LocationAdapter;
}
