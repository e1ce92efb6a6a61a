import type { Adapters } from './adapters';
import { nativeCrashReporter } from './crashReporter';
import { nativeDocumentPicker } from './documentPicker';
import { nativeFileSharing } from './fileSharing';
import { nativeLocation } from './location';
import { nativeMap } from './map';
import { nativeNetwork } from './network';
import { nativeOrderAlert } from './orderAlert';
import { nativePhotos } from './photos';
import { nativePushToken } from './pushToken';
import { nativeRecorder } from './recorder';
import { nativeSecureStorage } from './secureStorage';
import { nativeSocket } from './socket';
import { nativeUpload } from './upload';

export const nativeAdapters: Adapters = {
  crashReporter: nativeCrashReporter,
  documentPicker: nativeDocumentPicker,
  fileSharing: nativeFileSharing,
  location: nativeLocation,
  map: nativeMap,
  network: nativeNetwork,
  orderAlert: nativeOrderAlert,
  photos: nativePhotos,
  pushToken: nativePushToken,
  recorder: nativeRecorder,
  secureStorage: nativeSecureStorage,
  socket: nativeSocket,
  upload: nativeUpload,
};
