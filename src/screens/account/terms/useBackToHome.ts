import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

import { useReturnHome } from '@/hooks/useReturnHome';

/** Makes Android's back button and iOS's back gesture lead to Home from the focused screen. */
export function useBackToHome(): void {
  const navigation = useNavigation();
  const returnHome = useReturnHome();

  useFocusEffect(
    useCallback(() => {
      const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
        returnHome();
        return true;
      });
      // A completed gesture arrives as a POP action.
      const removeGestureListener = navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type !== 'POP') return;
        event.preventDefault();
        returnHome();
      });
      return () => {
        backSubscription.remove();
        removeGestureListener();
      };
    }, [navigation, returnHome]),
  );
}
