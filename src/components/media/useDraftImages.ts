import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { getDraftImageKey, type DraftImage } from '@/lib/draftImages';

import { usePhotoImport } from './usePhotoImport';

/** Returns a function that deletes the local files of `images`. Call it when a draft is published or discarded. */
export function useDeleteImageFiles(): (images: readonly DraftImage[]) => void {
  const { photos } = useAdapters();
  return (images) => {
    for (const { fileName } of images) {
      if (fileName) photos.deletePhoto(fileName);
    }
  };
}

type DraftImagesOptions = {
  images: DraftImage[];
  onChange: (images: DraftImage[]) => void;
  maxCount: number;
  keepsFiles: boolean;
};

/** Edits the value of an image field and keeps the local files in step with it. */
export function useDraftImages({ images, onChange, maxCount, keepsFiles }: DraftImagesOptions) {
  const deleteImageFiles = useDeleteImageFiles();
  // Imports and uploads finish after the render that started them, so they edit the latest value.
  const latestImages = useRef(images);
  useLayoutEffect(() => {
    latestImages.current = images;
  }, [images]);

  // What a field for one image held before its pick. It returns if the picked photo is unreadable.
  const replacedImages = useRef<DraftImage[]>([]);

  const releaseFiles = useEffectEvent(() => {
    deleteImageFiles(replacedImages.current);
    if (!keepsFiles) deleteImageFiles(latestImages.current);
  });
  useEffect(() => () => releaseFiles(), []);

  function setImages(nextImages: DraftImage[]) {
    latestImages.current = nextImages;
    onChange(nextImages);
  }

  function getOtherImages(image: DraftImage) {
    return latestImages.current.filter(
      (other) => getDraftImageKey(other) !== getDraftImageKey(image),
    );
  }

  function removeImage(image: DraftImage) {
    deleteImageFiles([image]);
    setImages(getOtherImages(image));
  }

  function replaceImage(key: string, replacement: DraftImage) {
    setImages(
      latestImages.current.map((image) => (getDraftImageKey(image) === key ? replacement : image)),
    );
  }

  usePhotoImport(images, {
    onImported(picked, fileName) {
      deleteImageFiles(replacedImages.current.splice(0));
      replaceImage(picked.id, { fileName });
    },
    onFailed: (picked) =>
      setImages([...replacedImages.current.splice(0), ...getOtherImages({ picked })]),
  });

  return {
    /** A field for one image replaces it; a full list ignores the photo. */
    addImage(pickedUri: string) {
      const image = { picked: { id: randomUUID(), uri: pickedUri } };
      const currentImages = latestImages.current;
      if (maxCount === 1) {
        if (!currentImages[0]?.picked) {
          deleteImageFiles(replacedImages.current);
          replacedImages.current = [...currentImages];
        }
        setImages([image]);
      } else if (currentImages.length < maxCount) {
        setImages([...currentImages, image]);
      }
    },
    markUploaded(fileName: string, url: string) {
      replaceImage(fileName, { fileName, url, uploadedAt: Date.now() });
    },
    moveImage(image: DraftImage, index: number) {
      const current = latestImages.current.find(
        (other) => getDraftImageKey(other) === getDraftImageKey(image),
      );
      if (!current) return;
      const others = getOtherImages(image);
      setImages([...others.slice(0, index), current, ...others.slice(index)]);
    },
    removeImage,
  };
}
