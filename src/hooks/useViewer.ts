import type { Viewer } from '@/lib/access';
import { useSession } from '@/state/session';

import { useTermsAcceptance } from './useTermsAcceptance';

export function useViewer(): Viewer {
  const roles = useSession((session) => session.user?.roles ?? null);
  return { roles, hasAcceptedTerms: useTermsAcceptance().isAccepted };
}
