import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/AdaptersContext';

import { api } from './client';

/** Longer than the default, because a photo takes tens of seconds on a weak network. */
const UPLOAD_TIMEOUT_MS = 60_000;

type PhotoUpload = {
  fileName: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
};

export function useUploadPhoto() {
  const { photos, upload } = useAdapters();
  return useMutation({
    // Mutations of one scope run in sequence, so each photo has the whole uplink for its timeout.
    scope: { id: 'photo-upload' },
    mutationFn: async ({ fileName, signal, onProgress }: PhotoUpload) => {
      const body = await upload.createFormData({
        uri: photos.getPhotoUri(fileName),
        name: fileName,
        type: 'image/jpeg',
      });
      return api.post('/media', { body, signal, onProgress, timeoutMs: UPLOAD_TIMEOUT_MS });
    },
  });
}
