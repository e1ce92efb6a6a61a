import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PriceField, TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/overlay/Sheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Order } from '@/lib/api/orders';
import { createTextSchema, priceSchema } from '@/lib/fieldSchemas';
import { formatMoney, formatPriceInput } from '@/lib/money';

const MAX_REASON_LENGTH = 200;

type RefundSheetProps = {
  visible: boolean;
  onClose: () => void;
  order: Order;
  loading: boolean;
  error?: string;
  onSubmit: (refund: { refundFen: number; reason: string }) => void;
};

export function RefundSheet({
  visible,
  onClose,
  order,
  loading,
  error,
  onSubmit,
}: RefundSheetProps) {
  const { t } = useTranslation(['consoles', 'common']);
  const isOnline = useIsOnline();
  const total = formatMoney(order.totalFen);
  const schema = z.object({
    refundFen: priceSchema.refine(
      (fen) => fen > 0 && fen <= order.totalFen,
      t('afterSale.amountOutOfRange', { total }),
    ),
    reason: createTextSchema({ max: MAX_REASON_LENGTH }),
  });
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { refundFen: formatPriceInput(order.totalFen), reason: '' },
  });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onClosed={() => reset()}
      title={t('afterSale.approve')}
      footer={
        <>
          {error ? <Notice tone="danger" message={error} /> : null}
          {!isOnline && <Notice icon="cloud-offline" message={t('common:offline.writeDisabled')} />}
          <Button
            label={t('afterSale.confirmRefund')}
            loading={loading}
            disabled={!isOnline}
            onPress={handleSubmit((refund) => onSubmit(refund))}
          />
        </>
      }
    >
      <PriceField
        control={control}
        name="refundFen"
        label={t('afterSale.amount')}
        hint={t('afterSale.amountHint', { total })}
        selectTextOnFocus
      />
      <TextField
        control={control}
        name="reason"
        label={t('afterSale.message')}
        characterLimit={MAX_REASON_LENGTH}
        optional
      />
      <Notice
        tone={order.payMethod === 'online' ? 'neutral' : 'warning'}
        message={t(`afterSale.refundRoute.${order.payMethod}`)}
      />
    </Sheet>
  );
}
