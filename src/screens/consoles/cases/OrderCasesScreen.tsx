import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { useOrderCases } from '@/lib/api/consoles';

import { OrderCaseCard } from './OrderCaseCard';
import { OrderQueue } from '../components/OrderQueue';

export function OrderCasesScreen() {
  const { t } = useTranslation('consoles');
  const cases = useOrderCases();
  return (
    <Screen title={t('cases.title')}>
      <OrderQueue
        query={cases}
        card={OrderCaseCard}
        empty={{
          icon: 'checkmark-done',
          hue: 'green',
          title: t('cases.emptyTitle'),
          message: t('cases.emptyMessage'),
        }}
      />
    </Screen>
  );
}
