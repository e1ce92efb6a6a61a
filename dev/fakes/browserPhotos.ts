import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoAdapter } from '@/adapters/photos';

/** Smaller than on a phone, so that a draft's photos fit in localStorage. */
const WIDTH_PIXELS = 900;

async function chooseFiles(limit: number): Promise<string[]> {
  const result = await launchImageLibraryAsync({ allowsMultipleSelection: limit > 1 });
  return result.assets?.map((asset) => asset.uri) ?? [];
}

/** Picks photos with the browser's file chooser and keeps them in localStorage. */
export const browserPhotos: PhotoAdapter = {
  getCameraPermission: async () => 'undetermined',
  requestCameraPermission: async () => true,
  takePhoto: () => chooseFiles(1),
  pickFromLibrary: chooseFiles,
  getInterruptedPick: async () => [],
  async importPhoto(uri) {
    const image = await ImageManipulator.manipulate(uri)
      .resize({ width: WIDTH_PIXELS })
      .renderAsync();
    const { base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: 0.7,
      base64: true,
    });
    const fileName = `${crypto.randomUUID()}.jpg`;
    localStorage.setItem(fileName, `data:image/jpeg;base64,${base64}`);
    return fileName;
  },
  getPhotoUri: (fileName) => localStorage.getItem(fileName) ?? '',
  deletePhoto: (fileName) => localStorage.removeItem(fileName),
};
