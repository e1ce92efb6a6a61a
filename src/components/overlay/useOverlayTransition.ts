import { useEffect, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

const TRANSITION_MS = 180;

/** `isPresented` stays true until the exit transition ends. `progress` runs from 0 (hidden) to 1 (shown). */
export function useOverlayTransition(visible: boolean) {
  const [isPresented, setIsPresented] = useState(visible);
  const progress = useSharedValue(0);

  if (visible && !isPresented) setIsPresented(true);

  useEffect(() => {
    if (!isPresented) return;
    progress.set(withTiming(visible ? 1 : 0, { duration: TRANSITION_MS }));
    if (visible) return;
    const timer = setTimeout(() => setIsPresented(false), TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [visible, isPresented, progress]);

  return { isPresented, progress };
}
