import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { SafetyAction } from './useSafetyActions';

// Signing in resets the query cache, which unmounts the menu along with the content that it belongs to.
// The action therefore waits outside the component, unlike one given to useGuardedAction.
const waitingActions = new Map<string, SafetyAction>();

/** Returns a function that opens sign-in. `onReturn` gets the action once the screen shows `targetId` again. */
export function useActionAfterSignIn(targetId: string, onReturn: (action: SafetyAction) => void) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const routeKey = useRoute().key;
  const resumeAction = useEffectEvent(onReturn);

  useEffect(() => {
    const key = `${routeKey}:${targetId}`;
    const action = waitingActions.get(key);
    if (!isFocused || !action) return;
    waitingActions.delete(key);
    resumeAction(action);
  }, [isFocused, routeKey, targetId]);

  return (action: SafetyAction, chosenTargetId: string) => {
    waitingActions.set(`${routeKey}:${chosenTargetId}`, action);
    navigation.navigate('SignIn');
  };
}
