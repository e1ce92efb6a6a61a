import type { Adapters } from '@/adapters/adapters';
import { nativeDocumentPicker } from '@/adapters/documentPicker';
import { nativePushToken } from '@/adapters/pushToken';
import { nativeSocket } from '@/adapters/socket';

import {
  browserFileSharing,
  browserNetwork,
  browserSecureStorage,
  browserUpload,
} from './browserAdapters';
import { previewLocation, previewMap } from './previewGeography';
import { previewRecorder } from './previewRecorder';
import { browserPhotos } from '../fakes/browserPhotos';
import { createFakeCrashReporter } from '../fakes/crashReporter';
import { createFakeOrderAlert } from '../fakes/orderAlert';

export const previewAdapters: Adapters = {
  crashReporter: createFakeCrashReporter(),
  documentPicker: nativeDocumentPicker,
  fileSharing: browserFileSharing,
  location: previewLocation,
  map: previewMap,
  network: browserNetwork,
  orderAlert: createFakeOrderAlert(),
  photos: browserPhotos,
  pushToken: nativePushToken,
  recorder: previewRecorder,
  secureStorage: browserSecureStorage,
  socket: nativeSocket,
  upload: browserUpload,
};
