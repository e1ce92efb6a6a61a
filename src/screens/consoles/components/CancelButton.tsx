import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/overlay/ReasonSheet';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useConsoleAction } from '@/lib/api/consoles';
import type { Order } from '@/lib/api/orders';
import { formatMoney } from '@/lib/money';
import { formatPickupNumber } from '@/lib/pickupNumber';

import { actionStyles } from './ActionRow';
import { useSheetSubmission } from './useSheetSubmission';

export type CancelAction = 'reject' | 'cancelAsStore' | 'cancelAsModerator';

/** Cancels the order with a reason. Renders nothing unless the server lists `action` for it. */
export function CancelButton({ order, action }: { order: Order; action: CancelAction }) {
  const { t } = useTranslation('consoles');
  const isOnline = useIsOnline();
  const mutation = useConsoleAction(order.id, action);
  const { openSheet, submitRequest, sheetProps } = useSheetSubmission();
  if (!order.actions.includes(action)) return null;

  const number = formatPickupNumber(order.pickupNumber);
  const label = t(`actions.${action}.label`);
  const isModerator = action === 'cancelAsModerator';
  const wording = action === 'reject' ? 'cancel.pending' : 'cancel.accepted';
  const presets = t(isModerator ? 'cancel.moderatorReasons' : 'cancel.storeReasons', {
    returnObjects: true,
  });
  return (
    <>
      <Button
        label={label}
        accessibilityLabel={`${label} ${number}`}
        variant={isModerator ? 'destructive' : 'danger'}
        disabled={!isOnline}
        onPress={openSheet}
        style={isModerator && actionStyles.main}
      />
      <ReasonSheet
        {...sheetProps}
        title={t(`${wording}.title`, { number })}
        message={
          order.payState === 'paid'
            ? t('cancel.paidMessage', { amount: formatMoney(order.totalFen) })
            : t('cancel.unpaidMessage')
        }
        presets={Object.values(presets)}
        submitLabel={t(`${wording}.submit`)}
        destructive
        loading={mutation.isPending}
        onSubmit={(reason) =>
          submitRequest(mutation.mutateAsync(reason), t(`${wording}.success`, { number }))
        }
      />
    </>
  );
}
