import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that closes every pushed screen and selects the Home tab. */
export function useReturnHome(): () => void {
  const navigation = useNavigation();
  return useCallback(
    () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
    [navigation],
  );
}
