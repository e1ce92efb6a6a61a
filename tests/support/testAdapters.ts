import type { Adapters } from '@/adapters/adapters';
import { nativePushToken } from '@/adapters/pushToken';

import { createFakeCrashReporter } from '../../dev/fakes/crashReporter';
import {
  createFakeFileSharing,
  createFakeNetwork,
  createFakeSecureStorage,
  createNodeSocket,
  nodeUpload,
} from './nodeAdapters';

export function createTestAdapters() {
  return {
    crashReporter: createFakeCrashReporter(),
    fileSharing: createFakeFileSharing(),
    network: createFakeNetwork(),
    pushToken: nativePushToken,
    secureStorage: createFakeSecureStorage(),
    socket: createNodeSocket(),
    upload: nodeUpload,
  } satisfies Adapters;
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;
