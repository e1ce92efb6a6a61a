import { useEffect, useEffectEvent, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useUploadPhoto } from '@/lib/api/media';
import { needsUpload, type DraftImage } from '@/lib/draftImages';

export type UploadStatus = 'processing' | 'uploaded' | 'uploading' | 'waiting' | 'failed';

/** Uploads `image` whenever it needs it and the device is online. Unmounting cancels the request. */
export function useImageUpload(
  image: DraftImage,
  onUploaded: (fileName: string, url: string) => void,
) {
  const isOnline = useIsOnline();
  const { mutate, error } = useUploadPhoto();
  const [progress, setProgress] = useState(0);
  const [retryCount, setRetryCount] = useState(0);
  const pendingFileName = needsUpload(image) ? image.fileName : undefined;
  const notifyUploaded = useEffectEvent(onUploaded);

  useEffect(() => {
    if (pendingFileName === undefined || !isOnline) return;
    const controller = new AbortController();
    mutate(
      { fileName: pendingFileName, signal: controller.signal, onProgress: setProgress },
      {
        onSuccess: ({ url }) => notifyUploaded(pendingFileName, url),
        onError: () => setProgress(0),
      },
    );
    return () => controller.abort();
  }, [pendingFileName, isOnline, retryCount, mutate]);

  function getStatus(): UploadStatus {
    if (image.picked) return 'processing';
    if (pendingFileName === undefined) return 'uploaded';
    if (!isOnline) return 'waiting';
    return error ? 'failed' : 'uploading';
  }

  return {
    status: getStatus(),
    progress,
    error,
    retryUpload: () => setRetryCount((count) => count + 1),
  };
}
