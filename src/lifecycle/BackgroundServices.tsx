import { useAccountSync, usePushTokenRegistration } from '@/lib/api/account';

import { useAccountScopedCache } from './useAccountScopedCache';
import { useConnectivitySync } from './useConnectivitySync';
import { useCrashReporting } from './useCrashReporting';
import { useRealtimeUpdates } from './useRealtimeUpdates';
import { useSessionLifecycle } from './useSessionLifecycle';
import { useTermsSync } from './useTermsSync';

/** Runs what outlives any screen. A component of its own, so that screens do not render with it. */
export function BackgroundServices() {
  useConnectivitySync();
  useSessionLifecycle();
  useAccountScopedCache();
  useAccountSync();
  useTermsSync();
  usePushTokenRegistration();
  useRealtimeUpdates();
  useCrashReporting();
  return null;
}
