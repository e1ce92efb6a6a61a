import { useMutation, useMutationState } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/AdaptersContext';

import { api } from './client';
import { hasErrorCode } from './errors';

/** Longer than the default, because a photo takes tens of seconds on a weak network. */
const UPLOAD_TIMEOUT_MS = 60_000;
const MAX_RETRY_COUNT = 2;
const UPLOAD_MUTATION_KEY = ['photo-upload'];

type PhotoUpload = {
  fileName: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
};

export function useUploadPhoto() {
  const { photos, upload } = useAdapters();
  return useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    // A connection drops on a weak network, and when the app is suspended during a phone call.
    retry: (failureCount, error) =>
      failureCount < MAX_RETRY_COUNT && hasErrorCode(error, 'network_error'),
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

/** The file names of the photos on screen whose last upload failed. */
export function useFailedUploadFileNames(): string[] {
  return useMutationState({
    filters: { mutationKey: UPLOAD_MUTATION_KEY, status: 'error' },
    select: ({ state }) => (state.variables as PhotoUpload).fileName,
  });
}
