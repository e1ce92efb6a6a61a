import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/overlay/confirmAction';

/** Asks before a screen with unsaved changes closes. Call the result once they are saved. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation(['app', 'common']);
  const navigation = useNavigation();
  const isSaved = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return confirmAction({
      title: t('discard.title'),
      confirmLabel: t('common:actions.discard'),
      cancelLabel: t('discard.keepEditing'),
      destructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function markSaved() {
    isSaved.current = true;
  };
}
