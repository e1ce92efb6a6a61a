import { useRoute } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/AdaptersContext';
import { confirmAction } from '@/components/overlay/confirmAction';
import { showToast } from '@/components/overlay/toast';
import { createAccountStore } from '@/state/accountStore';

export type PhotoSource = 'camera' | 'library';

// Android can kill the app while a picker is open. Only the field that opened it may take the result.
const lastPickerField = createAccountStore<string | null>('last-picker-field', null);

/**
 * Opens the camera or the library and passes each photo's temporary URI to `onPhotoPicked`.
 * `fieldName` distinguishes several image fields of one screen.
 */
export function usePhotoPicker(onPhotoPicked: (uri: string) => void, fieldName = '') {
  const { t } = useTranslation(['media', 'common']);
  const { photos } = useAdapters();
  const fieldId = `${useRoute().name}.${fieldName}`;
  // The system picker can take seconds to return after it has closed, as for a photo in iCloud.
  const [isProcessing, setIsProcessing] = useState(false);

  function reportPhotos(uris: string[]) {
    for (const uri of uris) onPhotoPicked(uri);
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
    }
    // Android also reports a dismissed prompt and "Ask every time" as denied, yet prompts again.
    if (await photos.requestCameraPermission()) return true;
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
      if (source === 'camera' && !(await ensureCameraPermission())) return;
      lastPickerField.setValue(fieldId);
      setIsProcessing(true);
      reportPhotos(
        await (source === 'camera' ? photos.takePhoto() : photos.pickFromLibrary(limit)),
      );
    } catch {
      showToast(t('picker.failed'), 'error');
    }
    setIsProcessing(false);
  }

  const reportInterruptedPick = useEffectEvent(reportPhotos);
  useEffect(() => {
    if (lastPickerField.getValue() === fieldId)
      void photos.getInterruptedPick().then((uris) => reportInterruptedPick(uris));
  }, [photos, fieldId]);

  return { pickPhotos, isProcessing };
}
