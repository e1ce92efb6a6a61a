import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { resolveApiPath } from '@/lib/api/client';
import { connectRealtime } from '@/lib/api/realtime';
import { invalidateAllTopics, invalidateTopic } from '@/lib/api/topics';
import { useSession } from '@/state/session';

/** Refetches queries on the server's events while signed in, online and in the foreground. */
export function useRealtimeUpdates(): void {
  const { socket } = useAdapters();
  const queryClient = useQueryClient();
  const token = useSession((session) => session.token);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return;
    return connectRealtime({
      socket,
      token,
      url: resolveApiPath('/ws').replace(/^http/, 'ws'),
      onReady: () => void invalidateAllTopics(queryClient),
      onEvent: (topic) => void invalidateTopic(queryClient, topic),
      // The server closes the socket of a revoked session; reloading the account detects that.
      onDisconnect: () => void invalidateTopic(queryClient, 'account'),
    });
  }, [socket, queryClient, token, isOnline, isForeground]);
}
