import { useEffect } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { showToast } from '@/components/overlay/toast';
import { i18n } from '@/locales/i18n';
import { persistSessionToken, useSession } from '@/state/session';

/** Keeps the token in secure storage and announces an expired session. */
export function useSessionLifecycle(): void {
  const { secureStorage } = useAdapters();
  const hasExpired = useSession((session) => session.hasExpired);

  useEffect(() => persistSessionToken(secureStorage), [secureStorage]);

  useEffect(() => {
    if (hasExpired) showToast(i18n.t('app:sessionExpired'), 'info');
  }, [hasExpired]);
}
