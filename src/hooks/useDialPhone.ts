import { useTranslation } from 'react-i18next';

import { openAppLink } from '@/adapters/openAppLink';
import { showToast } from '@/components/overlay/toast';
import { formatPhone } from '@/lib/phone';

/** Returns a function that opens the dialer, or shows the number on a device that cannot call. */
export function useDialPhone(): (phone: string) => Promise<void> {
  const { t } = useTranslation('common');
  return async (phone) => {
    if (!(await openAppLink(`tel:${phone}`))) {
      showToast(t('phone.dialFailed', { phone: formatPhone(phone) }), 'error');
    }
  };
}
