import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { useSession } from '@/state/session';

// Failures are remembered per URI, so that a recycled list cell does not request a broken image again.
const useFailedUris = create<ReadonlySet<string>>(() => new Set());

export function useHasImageFailed(uri: string | undefined): boolean {
  return useFailedUris((failedUris) => uri !== undefined && failedUris.has(uri));
}

export function recordImageFailure(uri: string): void {
  useFailedUris.setState((failedUris) => new Set(failedUris).add(uri), true);
}

/** Makes every failed image load again. */
export function clearImageFailures(): void {
  useFailedUris.setState(new Set(), true);
}

onlineManager.subscribe((isOnline) => {
  if (isOnline) clearImageFailures();
});

// An image that one session may not see can be visible to the next.
useSession.subscribe((session, previousSession) => {
  if (session.token !== previousSession.token) clearImageFailures();
});
