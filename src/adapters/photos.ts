import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export type CameraPermission = 'granted' | 'undetermined' | 'denied';

/** The camera, the photo library and the app's own copies of picked photos. */
export interface PhotoAdapter {
  getCameraPermission(): Promise<CameraPermission>;
  requestCameraPermission(): Promise<boolean>;
  /** The pickers resolve to temporary URIs, and to an empty list when the user cancels. */
  takePhoto(): Promise<string[]>;
  pickFromLibrary(limit: number): Promise<string[]>;
  /** The result of a pick during which Android killed the app. It is delivered once and never rejects. */
  getInterruptedPick(): Promise<string[]>;
  /** Stores a compressed JPEG copy that survives a restart, and returns its file name. */
  importPhoto(uri: string): Promise<string>;
  /** Resolves a file name on every use, because the app's directory moves between iOS updates. */
  getPhotoUri(fileName: string): string;
  deletePhoto(fileName: string): void;
}

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'draft-photos');
}

function getAssetUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.assets?.map((asset) => asset.uri) ?? [];
}

/** Re-encodes every photo, which converts HEIC, applies the orientation and drops GPS tags. */
async function compressPhoto(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      const resized = await context
        .resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS })
        .renderAsync();
      image.release();
      image = resized;
    }
    return new File(
      (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri,
    );
  } finally {
    image.release();
    context.release();
  }
}

export const nativePhotos: PhotoAdapter = {
  async getCameraPermission() {
    const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestCameraPermission() {
    return (await ImagePicker.requestCameraPermissionsAsync()).granted;
  },
  async takePhoto() {
    return getAssetUris(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },
  // The system photo picker needs no permission.
  async pickFromLibrary(limit) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    return getAssetUris(result);
  },
  async getInterruptedPick() {
    const result = await ImagePicker.getPendingResultAsync().catch(() => null);
    return result && 'assets' in result ? getAssetUris(result) : [];
  },
  async importPhoto(uri) {
    const fileName = `${randomUUID()}.jpg`;
    const directory = getPhotoDirectory();
    directory.create({ idempotent: true });
    await (await compressPhoto(uri)).move(new File(directory, fileName));
    return fileName;
  },
  getPhotoUri(fileName) {
    return new File(getPhotoDirectory(), fileName).uri;
  },
  deletePhoto(fileName) {
    const file = new File(getPhotoDirectory(), fileName);
    if (file.exists) file.delete();
  },
};
