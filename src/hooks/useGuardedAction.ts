import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { findUnmetRequirement, type AccessRequirements, type Requirement } from '@/lib/access';

import { useViewer } from './useViewer';

type ActionRequirements = Omit<AccessRequirements, 'role'>;

interface PendingAction {
  requirements: ActionRequirements;
  action: () => void;
  requestedRequirement: Requirement;
}

/**
 * Returns a function that runs `action` once `requirements` are met, opening sign-in and the terms
 * gate first where needed. The action is dropped if the user leaves either of them.
 */
export function useGuardedAction() {
  const navigation = useNavigation();
  const viewer = useViewer();
  const pendingAction = useRef<PendingAction | null>(null);

  function runGuarded(requirements: ActionRequirements, action: () => void): void {
    const unmetRequirement = findUnmetRequirement(requirements, viewer);
    if (!unmetRequirement) return action();
    pendingAction.current = { requirements, action, requestedRequirement: unmetRequirement };
    navigation.navigate(unmetRequirement === 'signIn' ? 'SignIn' : 'TermsGate');
  }

  const resumePendingAction = useEffectEvent(() => {
    const pending = pendingAction.current;
    pendingAction.current = null;
    if (!pending) return;
    if (findUnmetRequirement(pending.requirements, viewer) === pending.requestedRequirement) return;
    runGuarded(pending.requirements, pending.action);
  });

  useEffect(() => navigation.addListener('focus', () => resumePendingAction()), [navigation]);

  return runGuarded;
}
