import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/components/overlay/toast';
import { ApiError } from '@/lib/api/errors';
import { useCreatePayment } from '@/lib/api/orders';

/** Opens the gateway's payment page. The result arrives later, as a change to the order. */
export function usePayOrder() {
  const { t } = useTranslation('food');
  const createPayment = useCreatePayment();

  async function payOrder(orderId: string) {
    try {
      const { paymentUrl } = await createPayment.mutateAsync(orderId);
      await Linking.openURL(paymentUrl);
    } catch (error) {
      if (error instanceof ApiError) showErrorToast(error);
      else showToast(t('order.paymentPageFailed'), 'error');
    }
  }

  return { payOrder, isOpeningPayment: createPayment.isPending };
}
