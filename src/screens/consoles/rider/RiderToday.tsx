import { useTranslation } from 'react-i18next';

import { useRiderSummary } from '@/lib/api/consoles';

import { TodayList } from '../components/TodayList';
import { CashTotals, TotalsCard } from '../components/TotalsCard';

export function RiderToday() {
  const { t } = useTranslation('consoles');
  const summary = useRiderSummary();
  return (
    <TodayList
      role="rider"
      summary={summary}
      getOrderTitle={(order) => order.store.name}
      renderSummary={(totals) => (
        <>
          <TotalsCard
            title={t('today.deliveryFees')}
            amountFen={totals.deliveryFen}
            caption={t('today.deliveredCount', { count: totals.completedCount })}
          />
          <CashTotals title={t('today.cashPerStore')} totals={totals.storeCash} />
        </>
      )}
    />
  );
}
