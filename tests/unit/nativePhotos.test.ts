import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { nativePhotos } from '@/adapters/photos';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const imagePicker = jest.mocked(ImagePicker);
const PICKED_URI = 'file:///picker/photo.heic';
const PICKED_RESULT: ImagePicker.ImagePickerResult = {
  canceled: false,
  assets: [{ uri: PICKED_URI, width: 4000, height: 3000 }],
};

/** Makes the next photo decode to the given size. Saving it writes a file to the cache directory. */
function mockDecodedImage(width: number, height: number) {
  const cacheFile = new File(Paths.cache, 'compressed.jpg');
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      cacheFile.write('jpeg');
      return { uri: cacheFile.uri };
    }),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValueOnce(context);
  return { context, image, cacheFile };
}

describe('camera permission', () => {
  test.each([
    { granted: true, canAskAgain: true, expected: 'granted' },
    { granted: false, canAskAgain: true, expected: 'undetermined' },
    { granted: false, canAskAgain: false, expected: 'denied' },
  ])(
    'granted=$granted, canAskAgain=$canAskAgain is $expected',
    async ({ expected, ...response }) => {
      imagePicker.getCameraPermissionsAsync.mockResolvedValue(
        response as ImagePicker.PermissionResponse,
      );

      expect(await nativePhotos.getCameraPermission()).toBe(expected);
    },
  );

  test('a refused request resolves to false', async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({
      granted: false,
    } as ImagePicker.PermissionResponse);

    expect(await nativePhotos.requestCameraPermission()).toBe(false);
  });
});

describe('pickers', () => {
  test("the camera resolves to the photo's URI", async () => {
    imagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);

    expect(await nativePhotos.takePhoto()).toEqual([PICKED_URI]);
  });

  test('a cancelled picker resolves to no photos', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativePhotos.pickFromLibrary(9)).toEqual([]);
  });

  test.each([
    { selectionLimit: 1, allowsMultipleSelection: false },
    { selectionLimit: 6, allowsMultipleSelection: true },
  ])('the library is limited to $selectionLimit', async (expectedOptions) => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

    await nativePhotos.pickFromLibrary(expectedOptions.selectionLimit);

    expect(imagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining(expectedOptions),
    );
  });
});

describe('an interrupted pick', () => {
  test.each([
    { name: 'a result', result: PICKED_RESULT, expected: [PICKED_URI] },
    { name: 'no result', result: null, expected: [] },
    { name: 'an error result', result: { code: 'E_PICKER', message: 'failed' }, expected: [] },
  ])('with $name resolves to $expected', async ({ result, expected }) => {
    imagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await nativePhotos.getInterruptedPick()).toEqual(expected);
  });

  test('that cannot be read resolves to no photos', async () => {
    imagePicker.getPendingResultAsync.mockRejectedValue(new Error('the file is missing'));

    expect(await nativePhotos.getInterruptedPick()).toEqual([]);
  });
});

describe('compression', () => {
  test.each([
    { width: 4000, height: 3000, expected: { width: 1600 } },
    { width: 3000, height: 4000, expected: { height: 1600 } },
  ])('$width×$height is resized to $expected', async ({ width, height, expected }) => {
    const { context } = mockDecodedImage(width, height);

    await nativePhotos.importPhoto(PICKED_URI);

    expect(context.resize).toHaveBeenCalledWith(expected);
  });

  test('a small photo is re-encoded as JPEG at its own size', async () => {
    const { context, image } = mockDecodedImage(1600, 900);

    await nativePhotos.importPhoto(PICKED_URI);

    expect(context.resize).not.toHaveBeenCalled();
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  test('a failed save releases the decoded image', async () => {
    const { context, image } = mockDecodedImage(800, 600);
    image.saveAsync.mockRejectedValueOnce(new Error('the disk is full'));

    await expect(nativePhotos.importPhoto(PICKED_URI)).rejects.toThrow('the disk is full');

    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });
});

describe('storage', () => {
  test('an imported photo moves from the cache to the document directory', async () => {
    const { cacheFile } = mockDecodedImage(800, 600);

    const fileName = await nativePhotos.importPhoto(PICKED_URI);

    expect(new File(Paths.document, 'draft-photos', fileName).exists).toBe(true);
    expect(cacheFile.exists).toBe(false);
  });

  test('deletePhoto removes the file', async () => {
    mockDecodedImage(800, 600);
    const fileName = await nativePhotos.importPhoto(PICKED_URI);

    nativePhotos.deletePhoto(fileName);

    expect(new File(nativePhotos.getPhotoUri(fileName)).exists).toBe(false);
  });

  test('deletePhoto ignores a missing file', () => {
    expect(() => nativePhotos.deletePhoto('missing.jpg')).not.toThrow();
  });
});
