import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/timing';

/** Returns true while a tap could be the second half of the double tap that opened the screen. */
export function useDoubleTapGuard(): boolean {
  const [isGuarding, setIsGuarding] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timer);
        setIsGuarding(true);
      };
    }, []),
  );

  return isGuarding;
}
