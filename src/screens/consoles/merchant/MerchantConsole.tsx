import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/client';
import { useMerchantQueue } from '@/lib/api/consoles';
import { isOrderOpen } from '@/lib/api/orders';
import type { ScreenProps } from '@/navigation/types';

import { ActiveOrders } from './ActiveOrders';
import { AfterSaleCard } from './AfterSaleCard';
import { MerchantOrderCard } from './MerchantOrderCard';
import { MerchantToday } from './MerchantToday';
import { StoreBar } from './StoreBar';
import { CancellationNotice } from '../components/CancellationNotice';
import { OrderQueue } from '../components/OrderQueue';

export type MerchantTab = 'new' | 'active' | 'afterSales' | 'today';

function getEmptyQueueContent(
  store: Schemas['StoreDetail'],
  t: TFunction<'consoles'>,
): EmptyStateProps {
  if (store.takenDownAt) return { icon: 'eye-off', title: t('merchant.empty.new') };
  if (!store.open)
    return {
      icon: 'moon',
      title: t('merchant.empty.closed'),
      message: t('merchant.empty.closedHint'),
    };
  return {
    icon: 'notifications',
    title: t('merchant.empty.new'),
    message: t('merchant.empty.newHint'),
  };
}

type MerchantConsoleProps = ScreenProps<'MerchantConsole'> & { store: Schemas['StoreDetail'] };

export function MerchantConsole({ store, navigation, route }: MerchantConsoleProps) {
  const { t } = useTranslation('consoles');
  const { orderAlert } = useAdapters();
  const queue = useMerchantQueue('open');
  const afterSales = useMerchantQueue('openAfterSale');
  const hasLinkedAfterSale = afterSales.data?.some((order) => order.id === route.params?.orderId);
  const tab = route.params?.tab ?? (hasLinkedAfterSale ? 'afterSales' : 'new');
  const setTab = (selectedTab: MerchantTab) => navigation.setParams({ tab: selectedTab });
  const newOrders = queue.data?.filter((order) => order.status === 'pending');
  const activeOrders = queue.data?.filter(
    (order) => order.status !== 'pending' && isOrderOpen(order),
  );
  const newCount = newOrders?.length ?? 0;
  const activeCount = activeOrders?.length ?? 0;

  useEffect(() => orderAlert.keepScreenAwake(), [orderAlert]);

  return (
    <Screen
      title={t('merchant.title')}
      offlineMessage={t('merchant.offline')}
      headerRight={
        <IconButton
          icon="settings-outline"
          label={t('merchant.settings')}
          onPress={() => navigation.navigate('StoreSettings')}
        />
      }
      // A bar at the bottom announces new orders without moving the buttons under the cook's finger.
      footer={
        tab !== 'new' &&
        newCount > 0 && (
          <Button
            icon="notifications"
            label={t('merchant.showNewOrders', { count: newCount })}
            onPress={() => setTab('new')}
          />
        )
      }
    >
      <View style={styles.controls}>
        <SegmentedControl<MerchantTab>
          value={tab}
          onChange={setTab}
          options={[
            { value: 'new', label: t('merchant.tabs.new'), count: newCount },
            { value: 'active', label: t('merchant.tabs.active'), count: activeCount },
            {
              value: 'afterSales',
              label: t('merchant.tabs.afterSales'),
              count: afterSales.data?.length,
            },
            { value: 'today', label: t('today.tab') },
          ]}
        />
        <CancellationNotice viewer="merchant" openOrders={queue.data} />
        {tab === 'new' && <StoreBar store={store} />}
      </View>
      {tab === 'new' && (
        <OrderQueue
          query={{ ...queue, data: newOrders }}
          card={MerchantOrderCard}
          empty={{
            ...getEmptyQueueContent(store, t),
            action:
              activeCount > 0
                ? {
                    label: t('merchant.showActiveOrders', { count: activeCount }),
                    onPress: () => setTab('active'),
                  }
                : undefined,
          }}
        />
      )}
      {tab === 'active' && <ActiveOrders query={{ ...queue, data: activeOrders }} />}
      {tab === 'afterSales' && (
        <OrderQueue
          query={afterSales}
          card={AfterSaleCard}
          empty={{
            icon: 'happy',
            hue: 'green',
            title: t('merchant.empty.afterSales'),
            message: t('merchant.empty.afterSalesHint'),
          }}
        />
      )}
      {tab === 'today' && <MerchantToday />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
