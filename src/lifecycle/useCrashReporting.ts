import { useEffect } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useTermsAcceptance } from '@/hooks/useTermsAcceptance';

/** Runs the crash reporter only while the current user has accepted the current terms. */
export function useCrashReporting(): void {
  const { crashReporter } = useAdapters();
  const { isAccepted, isVerifying } = useTermsAcceptance();
  const isAllowed = isAccepted && !isVerifying;

  useEffect(() => {
    if (!isAllowed) return;
    crashReporter.start();
    return () => crashReporter.stop();
  }, [crashReporter, isAllowed]);
}
