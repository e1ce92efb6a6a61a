import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/query/PagedList';
import { QueryFallback } from '@/components/query/QueryFallback';
import { getUsableData } from '@/components/query/queryState';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMyStore } from '@/lib/api/stores';
import type { ScreenProps } from '@/navigation/types';

import { ManagedItemCard } from './ManagedItemCard';

type MenuFilter = 'all' | 'available' | 'soldOut';

export function MenuManagementScreen({ navigation }: ScreenProps<'MenuManagement'>) {
  const { t } = useTranslation(['food', 'common']);
  const isOnline = useIsOnline();
  const query = useMyStore();
  const [filter, setFilter] = useState<MenuFilter>('all');
  const store = getUsableData(query);

  if (!store) {
    return (
      <Screen scroll title={t('management.title')}>
        {store === null ? (
          <EmptyState
            icon="storefront"
            title={t('management.noStoreTitle')}
            message={t('management.noStoreMessage')}
            action={{
              label: t('settings.create'),
              onPress: () => navigation.navigate('StoreSettings'),
            }}
          />
        ) : (
          <QueryFallback query={query} skeleton={<SkeletonRows />} />
        )}
      </Screen>
    );
  }

  const storeId = store.id;
  const hasItems = store.items.length > 0;
  const itemsByFilter = {
    all: store.items,
    available: store.items.filter((item) => item.available),
    soldOut: store.items.filter((item) => !item.available),
  };

  return (
    <Screen
      testID="menu-management"
      title={t('management.title')}
      headerRight={
        <IconButton
          icon="eye-outline"
          label={t('management.viewStore')}
          onPress={() => navigation.navigate('Store', { storeId })}
        />
      }
      footer={
        <Button
          icon="add"
          label={t('item.add')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('MenuItemEditor')}
        />
      }
    >
      <PagedList
        query={{ ...query, data: itemsByFilter[filter] }}
        keyExtractor={(item) => item.id}
        // The key keeps a pending change from showing on the next dish when the cell is recycled.
        renderItem={(item) => <ManagedItemCard key={item.id} item={item} />}
        empty={
          hasItems
            ? { icon: 'restaurant', hue: 'amber', title: t('management.noMatch') }
            : {
                icon: 'restaurant',
                hue: 'amber',
                title: t('management.emptyTitle'),
                message: t('management.emptyMessage'),
              }
        }
        header={
          hasItems && (
            <SegmentedControl<MenuFilter>
              options={[
                { value: 'all', label: t('common:all'), count: itemsByFilter.all.length },
                {
                  value: 'available',
                  label: t('management.available'),
                  count: itemsByFilter.available.length,
                },
                { value: 'soldOut', label: t('menu.soldOut'), count: itemsByFilter.soldOut.length },
              ]}
              value={filter}
              onChange={setFilter}
            />
          )
        }
      />
    </Screen>
  );
}
