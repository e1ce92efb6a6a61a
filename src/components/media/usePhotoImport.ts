import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/AdaptersContext';
import { showToast } from '@/components/overlay/toast';
import type { DraftImage } from '@/lib/draftImages';

type PickedPhoto = NonNullable<DraftImage['picked']>;

type ImportCallbacks = {
  onImported: (picked: PickedPhoto, fileName: string) => void;
  onFailed: (picked: PickedPhoto) => void;
};

/**
 * Compresses the picked photos among `images` into local storage. It takes one at a time, because
 * several decoded camera photos can exhaust a mid-range phone's memory.
 */
export function usePhotoImport(images: readonly DraftImage[], callbacks: ImportCallbacks): void {
  const { t } = useTranslation('media');
  const { photos } = useAdapters();
  const { id, uri } = images.find((image) => image.picked)?.picked ?? {};
  const reportImport = useEffectEvent(callbacks.onImported);
  const reportFailure = useEffectEvent((picked: PickedPhoto) => {
    showToast(t('picker.unreadable'), 'error');
    callbacks.onFailed(picked);
  });

  useEffect(() => {
    if (id === undefined || uri === undefined) return;
    let isCancelled = false;
    photos.importPhoto(uri).then(
      (fileName) => {
        if (isCancelled) photos.deletePhoto(fileName);
        else reportImport({ id, uri }, fileName);
      },
      () => {
        if (!isCancelled) reportFailure({ id, uri });
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [id, uri, photos]);
}
