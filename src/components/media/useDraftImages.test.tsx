import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { DraftImage } from '@/lib/draftImages';

import { useDraftImages } from './useDraftImages';

jest.mock('@/adapters/AdaptersContext', () => ({ useAdapters: jest.fn() }));

const CURRENT_IMAGE = { fileName: 'current.jpg', url: '/media/current' };

/** Picks a photo in a field for one image that holds CURRENT_IMAGE. */
async function replaceCurrentImage(importPhoto: () => Promise<string>) {
  const photos = { importPhoto, deletePhoto: jest.fn() };
  (useAdapters as jest.Mock).mockReturnValue({ photos });
  const { result } = renderHook(() => {
    const [images, onChange] = useState<DraftImage[]>([CURRENT_IMAGE]);
    return { images, ...useDraftImages({ images, onChange, maxCount: 1, keepsFiles: false }) };
  });
  await act(async () => result.current.addImage('file:///picked.heic'));
  return { images: result.current.images, deletePhoto: photos.deletePhoto };
}

test('a replacement deletes the previous file', async () => {
  const { images, deletePhoto } = await replaceCurrentImage(async () => 'next.jpg');

  expect(images).toEqual([{ fileName: 'next.jpg' }]);
  expect(deletePhoto.mock.calls).toEqual([['current.jpg']]);
});

test('an unreadable replacement keeps the previous image', async () => {
  const { images, deletePhoto } = await replaceCurrentImage(() =>
    Promise.reject(new Error('decoding failed')),
  );

  expect(images).toEqual([CURRENT_IMAGE]);
  expect(deletePhoto).not.toHaveBeenCalled();
});
