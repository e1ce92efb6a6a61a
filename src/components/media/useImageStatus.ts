import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';

import { recordImageFailure, useHasImageFailed } from './imageFailures';

export const IMAGE_TIMEOUT_MS = 10_000;

/** `delayed` is a request that is still open after the timeout or while offline; it can still load. */
type ImageStatus = 'loading' | 'delayed' | 'loaded' | 'unavailable';

type Attempt = { uri: string | undefined; isLoaded: boolean; hasTimedOut: boolean };

export function useImageStatus(uri: string | undefined) {
  const isOnline = useIsOnline();
  const hasFailed = useHasImageFailed(uri);
  const [attempt, setAttempt] = useState<Attempt>({ uri, isLoaded: false, hasTimedOut: false });

  // A recycled list cell keeps its state and receives another URI.
  if (attempt.uri !== uri) setAttempt({ uri, isLoaded: false, hasTimedOut: false });

  function getStatus(): ImageStatus {
    if (attempt.isLoaded) return 'loaded';
    if (uri === undefined || hasFailed) return 'unavailable';
    return attempt.hasTimedOut || !isOnline ? 'delayed' : 'loading';
  }
  const status = getStatus();

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(
      () => setAttempt((current) => ({ ...current, hasTimedOut: true })),
      IMAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [uri, status]);

  return {
    status,
    onLoad: () =>
      setAttempt((current) => (current.uri === uri ? { ...current, isLoaded: true } : current)),
    onError: () => {
      if (uri !== undefined) recordImageFailure(uri);
    },
  };
}
