import type { Adapters } from '@/adapters/adapters';
import { nativePushToken } from '@/adapters/pushToken';
import { nativeSocket } from '@/adapters/socket';

import { createFakeCrashReporter } from '../fakes/crashReporter';
import {
  browserFileSharing,
  browserNetwork,
  browserSecureStorage,
  browserUpload,
} from './browserAdapters';

export const previewAdapters: Adapters = {
  crashReporter: createFakeCrashReporter(),
  fileSharing: browserFileSharing,
  network: browserNetwork,
  pushToken: nativePushToken,
  secureStorage: browserSecureStorage,
  socket: nativeSocket,
  upload: browserUpload,
};
