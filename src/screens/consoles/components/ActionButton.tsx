import { use, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/overlay/confirmAction';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useConsoleAction, type ConsoleAction } from '@/lib/api/consoles';
import type { Order } from '@/lib/api/orders';
import { formatMoney } from '@/lib/money';
import { formatPickupNumber } from '@/lib/pickupNumber';

import { actionStyles } from './ActionRow';
import type { CancelAction } from './CancelButton';
import { QueueShiftContext } from './OrderQueue';

type ActionButtonProps = Pick<ComponentProps<typeof Button>, 'variant' | 'size'> & {
  order: Order;
  action: Exclude<ConsoleAction, CancelAction>;
};

/** Renders nothing unless the server lists `action` for the order. */
export function ActionButton({ order, action, variant = 'primary', size }: ActionButtonProps) {
  const { t } = useTranslation('consoles');
  const isOnline = useIsOnline();
  const mutation = useConsoleAction(order.id, action);
  const hasJustShifted = use(QueueShiftContext);
  if (!order.actions.includes(action)) return null;

  const number = formatPickupNumber(order.pickupNumber);
  const label = t(`actions.${action}.label`);

  function getConfirmation() {
    switch (action) {
      case 'complete':
      case 'deliver': {
        const payment = order.payState === 'unpaid' ? 'collect' : 'paid';
        return {
          title: t(`handover.${payment}Title`, { amount: formatMoney(order.totalFen) }),
          message: t(`handover.${payment}Message`, { number }),
          cancelLabel: t('handover.notYet'),
        };
      }
      case 'selfDeliver':
      case 'unassignRider':
      case 'release':
      case 'dismissEscalation':
        return {
          title: t('order.title', { number }),
          message: t(`actions.${action}.confirmation`),
        };
      default:
        return undefined;
    }
  }

  async function runAction() {
    const confirmation = getConfirmation();
    const isIntended = confirmation
      ? await confirmAction({ ...confirmation, confirmLabel: label })
      : !hasJustShifted();
    if (!isIntended) return;
    try {
      // The callbacks of `mutate` would not run, because the card has usually left its list by then.
      await mutation.mutateAsync(undefined);
      showToast(t(`actions.${action}.success`, { number }));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${number}`}
      variant={variant}
      size={size}
      loading={mutation.isPending}
      disabled={!isOnline}
      onPress={runAction}
      style={(variant === 'primary' || variant === 'tinted') && actionStyles.main}
    />
  );
}
