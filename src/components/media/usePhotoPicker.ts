import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/AdaptersContext';
import { confirmAction } from '@/components/overlay/confirmAction';
import { showToast } from '@/components/overlay/toast';

export type PhotoSource = 'camera' | 'library';

/** Picks photos, compresses each into local storage and passes its file name to `onPhotoAdded`. */
export function usePhotoPicker(onPhotoAdded: (fileName: string) => void) {
  const { t } = useTranslation(['media', 'common']);
  const { photos } = useAdapters();
  const [isProcessing, setIsProcessing] = useState(false);

  async function importPhotos(uris: string[]) {
    if (uris.length === 0) return;
    setIsProcessing(true);
    // One at a time, because several decoded camera photos can exhaust a mid-range phone's memory.
    for (const uri of uris) {
      try {
        onPhotoAdded(await photos.importPhoto(uri));
      } catch {
        showToast(t('picker.unreadable'), 'error');
      }
    }
    setIsProcessing(false);
  }

  async function ensureCameraPermission(): Promise<boolean> {
    const permission = await photos.getCameraPermission();
    if (permission === 'granted') return true;
    if (permission === 'undetermined') {
      const isConfirmed = await confirmAction({
        title: t('picker.cameraReasonTitle'),
        message: t('picker.cameraReason'),
        confirmLabel: t('common:actions.continue'),
      });
      if (!isConfirmed) return false;
      if (await photos.requestCameraPermission()) return true;
    }
    const opensSettings = await confirmAction({
      title: t('picker.cameraDeniedTitle'),
      message: t('picker.cameraDenied'),
      confirmLabel: t('common:actions.openSettings'),
    });
    if (opensSettings) await Linking.openSettings();
    return false;
  }

  async function pickPhotos(source: PhotoSource, limit: number) {
    try {
      if (source === 'library')
        await importPhotos((await photos.pickFromLibrary(limit)).slice(0, limit));
      else if (await ensureCameraPermission()) await importPhotos(await photos.takePhoto());
    } catch {
      showToast(t('picker.failed'), 'error');
    }
  }

  const importInterruptedPhotos = useEffectEvent(importPhotos);
  useEffect(() => {
    photos.getInterruptedPick().then(importInterruptedPhotos);
  }, [photos]);

  return { pickPhotos, isProcessing };
}
