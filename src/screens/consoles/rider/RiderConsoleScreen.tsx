import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useRiderQueue } from '@/lib/api/consoles';

import { RiderOrderCard } from './RiderOrderCard';
import { RiderToday } from './RiderToday';
import { CancellationNotice } from '../components/CancellationNotice';
import { OrderQueue } from '../components/OrderQueue';

type Tab = 'available' | 'assigned' | 'today';

export function RiderConsoleScreen() {
  const { t } = useTranslation(['consoles', 'common']);
  const [selectedTab, setSelectedTab] = useState<Tab>();
  const available = useRiderQueue('available');
  const assigned = useRiderQueue('assigned');
  const assignedCount = assigned.data?.length ?? 0;
  // Until the rider selects a tab, a delivery in progress takes precedence over available orders.
  const tab = selectedTab ?? (assignedCount > 0 ? 'assigned' : 'available');

  return (
    <Screen title={t('rider.title')} offlineMessage={t('common:offline.writeDisabled')}>
      <View style={styles.controls}>
        <SegmentedControl<Tab>
          value={tab}
          onChange={setSelectedTab}
          options={[
            { value: 'available', label: t('rider.tabs.available'), count: available.data?.length },
            { value: 'assigned', label: t('rider.tabs.assigned'), count: assignedCount },
            { value: 'today', label: t('today.tab') },
          ]}
        />
        <CancellationNotice viewer="rider" openOrders={assigned.data} />
      </View>
      {tab === 'available' && (
        <OrderQueue
          query={available}
          card={RiderOrderCard}
          empty={{
            icon: 'bicycle',
            hue: 'green',
            title: t('rider.empty.available'),
            message: t('rider.empty.availableHint'),
            action:
              assignedCount > 0
                ? {
                    label: t('rider.showAssigned', { count: assignedCount }),
                    onPress: () => setSelectedTab('assigned'),
                  }
                : undefined,
          }}
        />
      )}
      {tab === 'assigned' && (
        <OrderQueue
          query={assigned}
          card={RiderOrderCard}
          empty={{
            icon: 'bag-handle',
            title: t('rider.empty.assigned'),
            action: { label: t('rider.showAvailable'), onPress: () => setSelectedTab('available') },
          }}
        />
      )}
      {tab === 'today' && <RiderToday />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
