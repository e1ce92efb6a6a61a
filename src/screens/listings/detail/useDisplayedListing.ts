import { useState } from 'react';

import { getUsableData } from '@/components/query/queryState';
import { useListing, type Listing } from '@/lib/api/listings';
import { useSession } from '@/state/session';

/**
 * Signing in clears the query cache. The guest's copy, which is public, stays on screen during the
 * reload, so that the control which asked for sign-in remains mounted and can resume its action.
 */
export function useDisplayedListing(listingId: string) {
  const query = useListing(listingId);
  const [wasOpenedByGuest] = useState(() => useSession.getState().user === null);
  const [guestListing, setGuestListing] = useState<Listing>();
  const loadedListing = getUsableData(query);

  if (wasOpenedByGuest && loadedListing && !guestListing) setGuestListing(loadedListing);

  const isReloading = query.isPending && guestListing?.id === listingId;
  return { query, listing: isReloading ? guestListing : loadedListing };
}
