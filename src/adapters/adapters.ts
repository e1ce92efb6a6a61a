import type { CrashReporterAdapter } from './crashReporter';
import type { DocumentPickerAdapter } from './documentPicker';
import type { FileSharingAdapter } from './fileSharing';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { NetworkAdapter } from './network';
import type { OrderAlertAdapter } from './orderAlert';
import type { PhotoAdapter } from './photos';
import type { PushTokenAdapter } from './pushToken';
import type { RecorderAdapter } from './recorder';
import type { SecureStorageAdapter } from './secureStorage';
import type { SocketAdapter } from './socket';
import type { UploadAdapter } from './upload';

/** The device capabilities that an entry point passes to `<App>`. */
export interface Adapters {
  crashReporter: CrashReporterAdapter;
  documentPicker: DocumentPickerAdapter;
  fileSharing: FileSharingAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  network: NetworkAdapter;
  orderAlert: OrderAlertAdapter;
  photos: PhotoAdapter;
  pushToken: PushTokenAdapter;
  recorder: RecorderAdapter;
  secureStorage: SecureStorageAdapter;
  socket: SocketAdapter;
  upload: UploadAdapter;
}
