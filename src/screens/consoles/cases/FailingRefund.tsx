import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/overlay/ReasonSheet';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Schemas } from '@/lib/api/client';
import { useRetryRefund, useSettleRefund } from '@/lib/api/consoles';
import { formatMoney } from '@/lib/money';

import { ActionRow, actionStyles } from '../components/ActionRow';
import { useSheetSubmission } from '../components/useSheetSubmission';

export function FailingRefund({ refund }: { refund: Schemas['Refund'] }) {
  const { t } = useTranslation('consoles');
  const isOnline = useIsOnline();
  const retry = useRetryRefund(refund.id);
  const settlement = useSettleRefund(refund.id);
  const { openSheet, submitRequest, sheetProps } = useSheetSubmission();
  const amount = formatMoney(refund.amountFen);

  async function retryRefund() {
    try {
      const { refunds } = await retry.mutateAsync();
      const isPending = refunds.some(({ id, state }) => id === refund.id && state === 'pending');
      if (isPending) showToast(t('refund.stillPending'), 'error');
      else showToast(t('refund.succeeded', { amount }));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <>
      <Notice
        tone="danger"
        title={t(`refund.failing.${refund.cause}`, { amount })}
        message={refund.lastError ?? t('refund.stillPending')}
      />
      <Text variant="caption" color="textMuted" selectable>
        {t('refund.id', { id: refund.id })}
      </Text>
      <ActionRow>
        <Button
          label={t('refund.settle')}
          variant="secondary"
          disabled={!isOnline || retry.isPending}
          onPress={openSheet}
        />
        <Button
          label={t('refund.retry')}
          loading={retry.isPending}
          disabled={!isOnline}
          onPress={retryRefund}
          style={actionStyles.main}
        />
      </ActionRow>
      <ReasonSheet
        {...sheetProps}
        title={t('refund.settleTitle', { amount })}
        message={t('refund.settleMessage')}
        presets={Object.values(t('refund.settleReasons', { returnObjects: true }))}
        submitLabel={t('refund.confirmSettlement')}
        loading={settlement.isPending}
        onSubmit={(reason) => submitRequest(settlement.mutateAsync(reason), t('refund.settled'))}
      />
    </>
  );
}
