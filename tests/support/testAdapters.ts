import type { Adapters } from '@/adapters/adapters';
import { nativePushToken } from '@/adapters/pushToken';

import {
  createFakeFileSharing,
  createFakeNetwork,
  createFakeSecureStorage,
  createNodeSocket,
  nodeUpload,
} from './nodeAdapters';
import { createFakeCrashReporter } from '../../dev/fakes/crashReporter';
import { createFakeDocumentPicker } from '../../dev/fakes/documentPicker';
import { createFakePhotos } from '../../dev/fakes/fakePhotos';
import { createFakeRecorder } from '../../dev/fakes/fakeRecorder';
import { createFakeLocation } from '../../dev/fakes/location';
import { createFakeMap } from '../../dev/fakes/map';
import { createFakeOrderAlert } from '../../dev/fakes/orderAlert';

export function createTestAdapters() {
  return {
    crashReporter: createFakeCrashReporter(),
    documentPicker: createFakeDocumentPicker(),
    fileSharing: createFakeFileSharing(),
    location: createFakeLocation(),
    map: createFakeMap(),
    network: createFakeNetwork(),
    orderAlert: createFakeOrderAlert(),
    photos: createFakePhotos(),
    pushToken: nativePushToken,
    recorder: createFakeRecorder(),
    secureStorage: createFakeSecureStorage(),
    socket: createNodeSocket(),
    upload: nodeUpload,
  } satisfies Adapters;
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;
