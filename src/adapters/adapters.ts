import type { CrashReporterAdapter } from './crashReporter';
import type { FileSharingAdapter } from './fileSharing';
import type { NetworkAdapter } from './network';
import type { PhotoAdapter } from './photos';
import type { PushTokenAdapter } from './pushToken';
import type { SecureStorageAdapter } from './secureStorage';
import type { SocketAdapter } from './socket';
import type { UploadAdapter } from './upload';

/** The device capabilities that an entry point passes to `<App>`. */
export interface Adapters {
  crashReporter: CrashReporterAdapter;
  fileSharing: FileSharingAdapter;
  network: NetworkAdapter;
  photos: PhotoAdapter;
  pushToken: PushTokenAdapter;
  secureStorage: SecureStorageAdapter;
  socket: SocketAdapter;
  upload: UploadAdapter;
}
