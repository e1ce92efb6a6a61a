import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/overlay/confirmAction';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Order } from '@/lib/api/orders';

type EscalateButtonProps = { orderId: string; mutation: UseMutationResult<Order, Error, string> };

/** Sends an overdue order or an after-sales case to a moderator, depending on `mutation`. */
export function EscalateButton({ orderId, mutation }: EscalateButtonProps) {
  const { t } = useTranslation(['food', 'common']);
  const isOnline = useIsOnline();

  async function confirmEscalation() {
    const isConfirmed = await confirmAction({
      title: t('order.escalate'),
      message: t('order.escalateMessage'),
      confirmLabel: t('common:actions.submit'),
    });
    if (!isConfirmed) return;
    mutation.mutate(orderId, {
      onSuccess: () => showToast(t('order.escalationSent')),
      onError: showErrorToast,
    });
  }

  return (
    <Button
      variant="tinted"
      icon="shield-checkmark-outline"
      label={t('order.escalate')}
      loading={mutation.isPending}
      disabled={!isOnline}
      onPress={confirmEscalation}
    />
  );
}
