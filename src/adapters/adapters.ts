import type { CrashReporterAdapter } from './crashReporter';
import type { FileSharingAdapter } from './fileSharing';
import type { NetworkAdapter } from './network';
import type { PhotoAdapter } from './photos';
import type { PushTokenAdapter } from './pushToken';
import type { RecorderAdapter } from './recorder';
import type { SecureStorageAdapter } from './secureStorage';
import type { SocketAdapter } from './socket';
import type { UploadAdapter } from './upload';
import type { DocumentPickerAdapter } from './documentPicker';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';

/** The device capabilities that an entry point passes to `<App>`. */
export interface Adapters {
  crashReporter: CrashReporterAdapter;
  documentPicker: DocumentPickerAdapter;
  fileSharing: FileSharingAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  network: NetworkAdapter;
  photos: PhotoAdapter;
  pushToken: PushTokenAdapter;
  recorder: RecorderAdapter;
  secureStorage: SecureStorageAdapter;
  socket: SocketAdapter;
  upload: UploadAdapter;
}
