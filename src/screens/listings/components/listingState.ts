import type { Listing } from '@/lib/api/listings';

/** A takedown keeps `status`, and overrides what that status would allow. */
export function getListingState({ status, takenDownAt }: Listing) {
  const isTakenDown = takenDownAt !== undefined;
  return {
    isTakenDown,
    isPublic: status === 'approved' && !isTakenDown,
    canRenew: status === 'closed' && !isTakenDown,
  };
}
