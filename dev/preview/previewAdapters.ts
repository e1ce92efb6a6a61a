import type { Adapters } from '@/adapters/adapters';
import { nativeDocumentPicker } from '@/adapters/documentPicker';
import { nativePushToken } from '@/adapters/pushToken';
import { nativeSocket } from '@/adapters/socket';

import { browserPhotos } from '../fakes/browserPhotos';
import { createFakeCrashReporter } from '../fakes/crashReporter';
import {
  browserFileSharing,
  browserNetwork,
  browserSecureStorage,
  browserUpload,
} from './browserAdapters';
import { previewLocation, previewMap } from './previewGeography';
import { previewRecorder } from './previewRecorder';

export const previewAdapters: Adapters = {
  crashReporter: createFakeCrashReporter(),
  documentPicker: nativeDocumentPicker,
  fileSharing: browserFileSharing,
  location: previewLocation,
  map: previewMap,
  network: browserNetwork,
  photos: browserPhotos,
  pushToken: nativePushToken,
  recorder: previewRecorder,
  secureStorage: browserSecureStorage,
  socket: nativeSocket,
  upload: browserUpload,
};
