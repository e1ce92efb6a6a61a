import type { Adapters } from './adapters';
import { nativeCrashReporter } from './crashReporter';
import { nativeFileSharing } from './fileSharing';
import { nativePhotos } from './nativePhotos';
import { nativeRecorder } from './nativeRecorder';
import { nativeNetwork } from './network';
import { nativePushToken } from './pushToken';
import { nativeSecureStorage } from './secureStorage';
import { nativeSocket } from './socket';
import { nativeUpload } from './upload';
import { nativeDocumentPicker } from './documentPicker';
import { nativeLocation } from './location';
import { nativeMap } from './map';

export const nativeAdapters: Adapters = {
  crashReporter: nativeCrashReporter,
  documentPicker: nativeDocumentPicker,
  fileSharing: nativeFileSharing,
  location: nativeLocation,
  map: nativeMap,
  network: nativeNetwork,
  photos: nativePhotos,
  pushToken: nativePushToken,
  recorder: nativeRecorder,
  secureStorage: nativeSecureStorage,
  socket: nativeSocket,
  upload: nativeUpload,
};
