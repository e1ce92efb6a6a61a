import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getTerms, termsQuery } from '@/lib/api/terms';
import { useSession } from '@/state/session';

/** Reloads the terms when the account names another version, which it may have accepted elsewhere. */
export function useTermsSync(): void {
  const queryClient = useQueryClient();
  const accountVersion = useSession((session) => session.user?.termsVersion);

  useEffect(() => {
    if (!accountVersion || accountVersion === getTerms(queryClient).version) return;
    void queryClient.invalidateQueries(termsQuery, { cancelRefetch: false });
  }, [queryClient, accountVersion]);
}
