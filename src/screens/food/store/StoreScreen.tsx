import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/query/PagedList';
import { QueryFallback } from '@/components/query/QueryFallback';
import { getUsableData } from '@/components/query/queryState';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useStore } from '@/lib/api/stores';
import type { ScreenProps } from '@/navigation/types';

import { STORE_IMAGE_SIZE } from '../StoreSummary';
import { CartBar } from './CartBar';
import { MenuItemRow } from './MenuItemRow';
import { StoreHeader } from './StoreHeader';

type MenuSection = 'all' | 'setMeals' | 'singles';

export function StoreScreen({ route, navigation }: ScreenProps<'Store'>) {
  const { t } = useTranslation(['food', 'common']);
  const query = useStore(route.params.storeId);
  const [section, setSection] = useState<MenuSection>('all');
  const store = getUsableData(query);

  if (!store) {
    return (
      <Screen scroll title={t('store.title')}>
        <QueryFallback
          query={query}
          removedTitle={t('store.removed')}
          skeleton={<SkeletonRows imageSize={STORE_IMAGE_SIZE} />}
        />
      </Screen>
    );
  }

  const itemsBySection = {
    all: store.items,
    setMeals: store.items.filter((item) => item.isSetMeal),
    singles: store.items.filter((item) => !item.isSetMeal),
  };
  const hasSections = itemsBySection.setMeals.length > 0 && itemsBySection.singles.length > 0;

  return (
    <Screen
      title={store.name}
      headerRight={
        <SafetyMenu
          targetType="store"
          targetId={store.id}
          owner={store.owner}
          onHidden={navigation.goBack}
        />
      }
      footer={<CartBar store={store} />}
    >
      <PagedList
        query={{ ...query, data: itemsBySection[hasSections ? section : 'all'] }}
        keyExtractor={(item) => item.id}
        renderItem={(item) => <MenuItemRow item={item} />}
        empty={{
          icon: 'restaurant',
          hue: 'amber',
          title: t('menu.emptyTitle'),
          message: t('menu.emptyMessage'),
        }}
        header={
          <>
            <StoreHeader store={store} />
            {hasSections && (
              <SegmentedControl<MenuSection>
                options={[
                  { value: 'all', label: t('common:all') },
                  { value: 'setMeals', label: t('menu.setMeals') },
                  { value: 'singles', label: t('menu.singles') },
                ]}
                value={section}
                onChange={setSection}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
