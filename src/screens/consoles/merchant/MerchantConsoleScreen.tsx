import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { QueryView } from '@/components/query/QueryView';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMyStore } from '@/lib/api/stores';
import type { ScreenProps } from '@/navigation/types';

import { MerchantConsole } from './MerchantConsole';
import { OrderCardSkeleton } from '../components/OrderCardSkeleton';

export function MerchantConsoleScreen({ navigation, route }: ScreenProps<'MerchantConsole'>) {
  const { t } = useTranslation('consoles');
  const isOnline = useIsOnline();
  const store = useMyStore();
  if (store.data)
    return <MerchantConsole store={store.data} navigation={navigation} route={route} />;

  return (
    <Screen title={t('merchant.title')}>
      <QueryView query={store} skeleton={<OrderCardSkeleton />} inset>
        {() => (
          <EmptyState
            icon="storefront"
            title={t('merchant.noStore.title')}
            message={t('merchant.noStore.message')}
            action={{
              label: t('merchant.noStore.action'),
              disabled: !isOnline,
              onPress: () => navigation.navigate('StoreSettings'),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
