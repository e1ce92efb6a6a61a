import { useEffect, useRef, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useFailedUploadFileNames } from '@/lib/api/media';
import { needsUpload, type DraftImage } from '@/lib/draftImages';

/** Lets a form postpone its submission while `images` upload. */
export function usePendingUploads(images: readonly DraftImage[]) {
  const isOnline = useIsOnline();
  const failedFileNames = useFailedUploadFileNames();
  const [isWaiting, setIsWaiting] = useState(false);
  const endWait = useRef<() => void>(undefined);
  const pendingImages = images.filter((image) => needsUpload(image));
  const hasFailure = pendingImages.some(
    ({ fileName }) => fileName !== undefined && failedFileNames.includes(fileName),
  );
  const isUploading = isOnline && pendingImages.length > 0 && !hasFailure;

  useEffect(() => {
    if (!isUploading) endWait.current?.();
  }, [isUploading]);

  /** Resolves once every upload has finished, one has failed or the device is offline. Never resolves after unmounting. */
  async function waitForUploads(): Promise<void> {
    if (!isUploading) return;
    setIsWaiting(true);
    await new Promise<void>((resolve) => (endWait.current = resolve));
    setIsWaiting(false);
  }

  return { isWaiting, waitForUploads };
}
