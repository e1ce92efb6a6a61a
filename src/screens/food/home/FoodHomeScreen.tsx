import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/query/PagedList';
import { ChipRow } from '@/components/ui/ChipRow';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBar } from '@/components/ui/SearchBar';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { isOrderOpen, useMyOrders } from '@/lib/api/orders';
import { useStores, type StoreFilter } from '@/lib/api/stores';

import { STORE_IMAGE_SIZE } from '../StoreSummary';
import { OpenOrderCard } from './OpenOrderCard';
import { StoreCard } from './StoreCard';

const FILTERS = ['open', 'delivery', 'pickup'] as const;

export function FoodHomeScreen() {
  const { t } = useTranslation(['food', 'common']);
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<StoreFilter>();
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const stores = useStores({ q, filter });
  const openOrders = useMyOrders().data?.filter(isOrderOpen) ?? [];
  const showsOpenOrders = openOrders.length > 0 && !q;

  function showAllStores() {
    setSearchText('');
    setFilter(undefined);
  }

  const empty: EmptyStateProps =
    q || filter
      ? {
          icon: 'search',
          title: t('home.noMatchTitle'),
          message: t('home.noMatchMessage'),
          action: { label: t('home.showAll'), onPress: showAllStores },
        }
      : {
          icon: 'storefront',
          title: t('home.emptyTitle'),
          message: t('home.emptyMessage'),
          action: { label: t('home.refresh'), onPress: stores.refetch, loading: stores.isFetching },
        };

  return (
    <Screen
      isTabRoot
      title={t('home.title')}
      headerRight={
        <IconButton
          icon="receipt-outline"
          label={t('orders.title')}
          onPress={() => navigation.navigate('MyOrders')}
        />
      }
    >
      <View style={styles.controls}>
        <SearchBar
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('home.searchPlaceholder')}
          style={styles.searchBar}
        />
        <ChipRow<StoreFilter | undefined>
          options={[
            { value: undefined, label: t('common:all') },
            ...FILTERS.map((value) => ({ value, label: t(`filter.${value}`) })),
          ]}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <PagedList
        // A new search starts at the top of its results.
        key={`${filter}:${q}`}
        query={stores}
        keyExtractor={(store) => store.id}
        renderItem={(store) => <StoreCard store={store} />}
        skeleton={<SkeletonRows imageSize={STORE_IMAGE_SIZE} />}
        empty={empty}
        header={
          showsOpenOrders &&
          openOrders.map((order) => <OpenOrderCard key={order.id} order={order} />)
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingBottom: spacing.xs },
  searchBar: { marginHorizontal: spacing.lg },
});
