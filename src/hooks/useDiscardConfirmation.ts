import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmDiscard } from '@/components/overlay/confirmDiscard';

/** Asks before a screen with unsaved changes closes. Call the result once they are saved. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function markSaved() {
    isSaved.current = true;
  };
}
