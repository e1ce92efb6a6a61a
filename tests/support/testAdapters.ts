import type { Adapters } from '@/adapters/adapters';
import { nativePushToken } from '@/adapters/pushToken';

import { createFakeCrashReporter } from '../../dev/fakes/crashReporter';
import { createFakePhotos } from '../../dev/fakes/fakePhotos';
import { createFakeRecorder } from '../../dev/fakes/fakeRecorder';
import {
  createFakeFileSharing,
  createFakeNetwork,
  createFakeSecureStorage,
  createNodeSocket,
  nodeUpload,
} from './nodeAdapters';
import { createFakeDocumentPicker } from '../../dev/fakes/documentPicker';
import { createFakeLocation } from '../../dev/fakes/location';
import { createFakeMap } from '../../dev/fakes/map';

export function createTestAdapters() {
  return {
    crashReporter: createFakeCrashReporter(),
    documentPicker: createFakeDocumentPicker(),
    fileSharing: createFakeFileSharing(),
    location: createFakeLocation(),
    map: createFakeMap(),
    network: createFakeNetwork(),
    photos: createFakePhotos(),
    pushToken: nativePushToken,
    recorder: createFakeRecorder(),
    secureStorage: createFakeSecureStorage(),
    socket: createNodeSocket(),
    upload: nodeUpload,
  } satisfies Adapters;
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;
