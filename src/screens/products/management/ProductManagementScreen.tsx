import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusFilter } from '@/components/content/StatusFilter';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/query/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Schemas } from '@/lib/api/client';
import { useMyIndustryEntries, useMyProductCounts, useMyProducts } from '@/lib/api/products';
import type { ScreenProps } from '@/navigation/types';
import { useProductDrafts } from '@/state/productDrafts';

import { MyProductCard } from './MyProductCard';
import { ProductDraftCard } from './ProductDraftCard';
import { useNoStorefrontState } from '../useNoStorefrontState';

export function ProductManagementScreen({ navigation }: ScreenProps<'ProductManagement'>) {
  const { t } = useTranslation('products');
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<Schemas['ContentStatus']>();
  const productsQuery = useMyProducts(status);
  const countsQuery = useMyProductCounts();
  const drafts = useProductDrafts();
  const lacksStorefront = useMyIndustryEntries().data?.length === 0;
  const noStorefrontState = useNoStorefrontState();
  const showsDrafts = status === undefined && drafts.length > 0;
  const isEmpty = status === undefined && productsQuery.data?.length === 0 && !showsDrafts;
  const emptyState = status
    ? { title: t('management.emptyForStatus') }
    : { title: t('management.emptyTitle'), message: t('management.emptyMessage') };

  function addProduct() {
    // Neither the new product nor its draft would show under the current filter.
    setStatus(undefined);
    navigation.navigate('ProductEditor');
  }

  if (lacksStorefront && isEmpty) {
    return (
      <Screen scroll title={t('management.title')}>
        <EmptyState {...noStorefrontState} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('management.title')}
      footer={
        <Button icon="add" label={t('management.add')} disabled={!isOnline} onPress={addProduct} />
      }
    >
      {!isEmpty && <StatusFilter value={status} onChange={setStatus} counts={countsQuery.data} />}
      <PagedList
        key={status}
        query={productsQuery}
        onRefresh={() => Promise.all([productsQuery.refetch(), countsQuery.refetch()])}
        keyExtractor={(product) => product.id}
        // The key keeps a recycled cell from inheriting another product's request state.
        renderItem={(product) => <MyProductCard key={product.id} product={product} />}
        header={
          showsDrafts && drafts.map((draft) => <ProductDraftCard key={draft.id} draft={draft} />)
        }
        empty={{ ...emptyState, icon: 'shirt' }}
      />
    </Screen>
  );
}
