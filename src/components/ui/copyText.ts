import { setStringAsync } from 'expo-clipboard';

import { showErrorToast, showToast } from '@/components/overlay/toast';

/** Puts `text` on the clipboard and reports the outcome in a toast. */
export function copyText(text: string, successMessage: string): void {
  setStringAsync(text).then(() => showToast(successMessage), showErrorToast);
}
