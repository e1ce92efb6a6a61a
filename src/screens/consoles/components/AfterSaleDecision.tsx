import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/overlay/ReasonSheet';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDecideAfterSale } from '@/lib/api/consoles';
import type { Order } from '@/lib/api/orders';
import { formatMoney } from '@/lib/money';
import { formatPickupNumber } from '@/lib/pickupNumber';

import { ActionRow, actionStyles } from './ActionRow';
import { RefundSheet } from './RefundSheet';
import { useSheetSubmission } from './useSheetSubmission';

type AfterSaleDecisionProps = { order: Order; action: 'decideAfterSale' | 'arbitrateAfterSale' };

/** Renders nothing unless the server lists `action` for the order. */
export function AfterSaleDecision({ order, action }: AfterSaleDecisionProps) {
  const { t } = useTranslation('consoles');
  const isOnline = useIsOnline();
  const { mutateAsync: sendDecision, isPending } = useDecideAfterSale(order.id);
  const approval = useSheetSubmission();
  const denial = useSheetSubmission();
  if (!order.actions.includes(action)) return null;

  const number = formatPickupNumber(order.pickupNumber);
  return (
    <ActionRow>
      <Button
        label={t('afterSale.deny')}
        accessibilityLabel={`${t('afterSale.deny')} ${number}`}
        variant="danger"
        disabled={!isOnline}
        onPress={denial.openSheet}
      />
      <Button
        label={t('afterSale.approve')}
        accessibilityLabel={`${t('afterSale.approve')} ${number}`}
        disabled={!isOnline}
        onPress={approval.openSheet}
        style={actionStyles.main}
      />
      <RefundSheet
        {...approval.sheetProps}
        order={order}
        loading={isPending}
        onSubmit={(refund) =>
          approval.submitRequest(
            sendDecision({ decision: 'approve', ...refund }),
            t('afterSale.approved', { amount: formatMoney(refund.refundFen) }),
          )
        }
      />
      <ReasonSheet
        {...denial.sheetProps}
        title={t('afterSale.denyTitle')}
        message={t(`afterSale.denyMessage.${action}`)}
        presets={Object.values(t('afterSale.denyReasons', { returnObjects: true }))}
        submitLabel={t('afterSale.confirmDenial')}
        destructive
        loading={isPending}
        onSubmit={(reason) =>
          denial.submitRequest(sendDecision({ decision: 'deny', reason }), t('afterSale.denied'))
        }
      />
    </ActionRow>
  );
}
