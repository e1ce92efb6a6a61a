import { useState } from 'react';

import { showErrorToast, showToast } from '@/components/overlay/toast';
import { getErrorMessage, hasErrorStatus } from '@/lib/api/errors';

/** The state of a sheet that sends one request about an order. */
export function useSheetSubmission() {
  const [visible, setVisible] = useState(false);
  const [error, setError] = useState<string>();

  function openSheet() {
    setError(undefined);
    setVisible(true);
  }

  async function submitRequest(request: Promise<unknown>, successMessage: string) {
    setError(undefined);
    try {
      await request;
      setVisible(false);
      showToast(successMessage);
    } catch (failure) {
      // A stale order leaves the queue together with its sheet, so its message needs a toast.
      if (hasErrorStatus(failure, 409) || hasErrorStatus(failure, 404)) {
        setVisible(false);
        showErrorToast(failure);
      } else {
        setError(getErrorMessage(failure));
      }
    }
  }

  return {
    openSheet,
    submitRequest,
    sheetProps: { visible, error, onClose: () => setVisible(false) },
  };
}
