import { useTranslation } from 'react-i18next';

import { useMerchantSummary } from '@/lib/api/consoles';
import type { Order } from '@/lib/api/orders';
import { joinDetails } from '@/lib/text';

import { TodayList } from '../components/TodayList';
import { CashTotals, TotalsCard } from '../components/TotalsCard';

export function MerchantToday() {
  const { t } = useTranslation('consoles');
  const summary = useMerchantSummary();

  function getOrderTitle(order: Order): string {
    if (order.selfDelivered) return t('merchant.selfDelivery');
    return joinDetails(t(`order.mode.${order.mode}`), order.rider?.name);
  }

  return (
    <TodayList
      role="merchant"
      summary={summary}
      getOrderTitle={getOrderTitle}
      renderSummary={(totals) => (
        <>
          <TotalsCard
            title={t('today.sales')}
            amountFen={totals.salesFen}
            caption={joinDetails(
              t('today.completedCount', { count: totals.completedCount }),
              t('today.cancelledCount', { count: totals.cancelledCount }),
            )}
            parts={[
              { label: t('today.online'), amountFen: totals.onlineFen },
              { label: t('today.storeCash'), amountFen: totals.storeCashFen },
              {
                label: t('today.riderCash'),
                amountFen: totals.riderCash.reduce((sum, { amountFen }) => sum + amountFen, 0),
              },
              { label: t('today.refunds'), amountFen: totals.refundFen },
            ]}
          />
          <CashTotals title={t('today.cashPerRider')} totals={totals.riderCash} />
        </>
      )}
    />
  );
}
