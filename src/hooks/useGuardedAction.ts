import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { findUnmetRequirement, type AccessRequirements } from '@/lib/access';

import { getViewer } from './useViewer';

/**
 * Returns a function that runs `action` once `requirements` are met, opening sign-in and the terms
 * gate first where needed. The action is dropped if the user leaves either of them.
 */
export function useGuardedAction() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return function runGuarded(
    requirements: Omit<AccessRequirements, 'role'>,
    action: () => void,
  ): void {
    const findNextRequirement = () => findUnmetRequirement(requirements, getViewer(queryClient));
    const requirement = findNextRequirement();
    if (!requirement) return action();

    // The listener belongs to the screen: sign-in clears the cache, which may unmount the caller.
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      if (findNextRequirement() !== requirement) runGuarded(requirements, action);
    });
    navigation.navigate(requirement === 'signIn' ? 'SignIn' : 'TermsGate');
  };
}
