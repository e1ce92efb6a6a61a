import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QueryState } from '@/components/query/queryState';
import { ChipRow } from '@/components/ui/ChipRow';
import { spacing } from '@/constants/theme';
import type { Order } from '@/lib/api/orders';

import { MerchantOrderCard } from './MerchantOrderCard';
import { OrderQueue } from '../components/OrderQueue';

const STAGES = ['all', 'accepted', 'ready', 'delivering'] as const;

type Stage = (typeof STAGES)[number];

/** The accepted orders, oldest first, with a filter for the kitchen and the counter. */
export function ActiveOrders({ query }: { query: QueryState<Order[]> }) {
  const { t } = useTranslation('consoles');
  const [selectedStage, setSelectedStage] = useState<Stage>('all');

  function filterOrders(stage: Stage) {
    return query.data?.filter((order) => stage === 'all' || order.status === stage);
  }

  return (
    <>
      <View style={styles.chips}>
        <ChipRow
          value={selectedStage}
          onChange={setSelectedStage}
          options={STAGES.map((stage) => ({
            value: stage,
            label: t(`stages.${stage}`),
            count: stage === 'all' ? undefined : filterOrders(stage)?.length,
          }))}
        />
      </View>
      <OrderQueue
        key={selectedStage}
        query={{ ...query, data: filterOrders(selectedStage) }}
        card={MerchantOrderCard}
        empty={{
          icon: 'restaurant',
          hue: 'orange',
          title: t('merchant.empty.active'),
          message: t('merchant.empty.activeHint'),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ chips: { paddingBottom: spacing.xs } });
