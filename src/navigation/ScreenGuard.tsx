import { useState, type ReactNode } from 'react';

import { useTermsAcceptance } from '@/hooks/useTermsAcceptance';
import { useViewer } from '@/hooks/useViewer';
import { findUnmetRequirement, type AccessRequirements } from '@/lib/access';
import { SignInScreen } from '@/screens/account/signIn/SignInScreen';
import { TermsGateScreen } from '@/screens/account/terms/TermsGateScreen';
import { ForbiddenScreen } from '@/screens/system/ForbiddenScreen';
import { LoadingScreen } from '@/screens/system/LoadingScreen';

interface ScreenGuardProps {
  requires?: AccessRequirements;
  children: ReactNode;
}

/**
 * Renders the next unmet requirement in place of the screen. The route and its params stay as they
 * are, so the user continues there, whichever way the route was opened.
 */
export function ScreenGuard({ requires = {}, children }: ScreenGuardProps) {
  const unmetRequirement = findUnmetRequirement(requires, useViewer());
  const { acceptedVersion, isVerifying } = useTermsAcceptance();
  // Only the first check is awaited, so that a later one does not unmount a form.
  const [hasVerifiedTerms, setHasVerifiedTerms] = useState(false);
  if (!hasVerifiedTerms && !isVerifying) setHasVerifiedTerms(true);

  if (unmetRequirement === 'signIn') return <SignInScreen />;
  if (unmetRequirement === 'role') return <ForbiddenScreen />;
  // Cached terms cannot tell whether an earlier acceptance is of the current version.
  if (requires.terms && acceptedVersion && !hasVerifiedTerms) return <LoadingScreen />;
  if (unmetRequirement === 'terms') return <TermsGateScreen />;
  return children;
}
