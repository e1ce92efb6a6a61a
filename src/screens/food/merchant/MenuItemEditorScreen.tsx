import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { QueryView } from '@/components/query/QueryView';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useMyStore } from '@/lib/api/stores';
import type { ScreenProps } from '@/navigation/types';

import { MenuItemForm } from './MenuItemForm';

/** Edits the menu item `itemId` of the merchant's store, or adds one. */
export function MenuItemEditorScreen({ route, navigation }: ScreenProps<'MenuItemEditor'>) {
  const { t } = useTranslation(['food', 'common']);
  const itemId = route.params?.itemId;
  const query = useMyStore();
  const store = query.data;
  const item = store?.items.find(({ id }) => id === itemId);
  if (store && (item || !itemId)) return <MenuItemForm storeId={store.id} item={item} />;
  return (
    <Screen scroll title={t(itemId ? 'item.edit' : 'item.add')}>
      <QueryView query={query} skeleton={<SkeletonRows count={3} imageSize={0} />}>
        {() => (
          <EmptyState
            icon="restaurant"
            hue="amber"
            title={t(store ? 'item.removed' : 'management.noStoreTitle')}
            action={{ label: t('common:actions.goBack'), onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
