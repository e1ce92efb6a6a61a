import type { CameraPermission, PhotoAdapter } from '@/adapters/photos';

/** An 8×8 JPEG. */
export const SAMPLE_PHOTO_URI =
  'data:image/jpeg;base64,/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABQf/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCOArxZ/9k=';

export interface FakePhotos extends PhotoAdapter {
  cameraPermission: CameraPermission;
  /** What the user selects the next time the library opens. */
  librarySelection: string[];
  /** The stored photos: file name to URI. */
  files: Map<string, string>;
}

/** An in-memory photo adapter whose pickers answer at once. */
export function createFakePhotos(): FakePhotos {
  let importCount = 0;
  const photos: FakePhotos = {
    cameraPermission: 'undetermined',
    librarySelection: [SAMPLE_PHOTO_URI],
    files: new Map(),
    getCameraPermission: async () => photos.cameraPermission,
    requestCameraPermission: async () => photos.cameraPermission !== 'denied',
    takePhoto: async () => [SAMPLE_PHOTO_URI],
    pickFromLibrary: async () => photos.librarySelection,
    getInterruptedPick: async () => [],
    async importPhoto(uri) {
      importCount += 1;
      const fileName = `photo-${importCount}.jpg`;
      photos.files.set(fileName, uri);
      return fileName;
    },
    getPhotoUri: (fileName) => photos.files.get(fileName) ?? '',
    deletePhoto: (fileName) => void photos.files.delete(fileName),
  };
  return photos;
}
