import { i18n } from '@/locales/i18n';

import { confirmAction } from './confirmAction';

/** Asks whether unsaved changes may be discarded. */
export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('app:discard.title'),
    confirmLabel: i18n.t('common:actions.discard'),
    cancelLabel: i18n.t('app:discard.keepEditing'),
    destructive: true,
  });
}
