import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

const TRANSITION_MS = 180;

/**
 * Keeps an overlay mounted until its exit transition ends. `progress` runs from 0 (hidden) to 1 (shown).
 * `onClosed` runs after the overlay has unmounted, when iOS can present another modal.
 */
export function useOverlayTransition(visible: boolean, onClosed?: () => void) {
  const [isMounted, setIsMounted] = useState(visible);
  const wasMounted = useRef(false);
  const progress = useSharedValue(0);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  if (visible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    progress.set(withTiming(visible ? 1 : 0, { duration: TRANSITION_MS }));
    if (visible) return;
    const timer = setTimeout(() => setIsMounted(false), TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [visible, isMounted, progress]);

  useEffect(() => {
    if (wasMounted.current && !isMounted) notifyClosed();
    wasMounted.current = isMounted;
  }, [isMounted]);

  return { isMounted, progress };
}
