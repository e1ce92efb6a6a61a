import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { QueryFallback } from '@/components/query/QueryFallback';
import { getUsableData } from '@/components/query/queryState';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useAddresses } from '@/lib/api/addresses';
import { useConfig } from '@/lib/api/config';
import { useStore } from '@/lib/api/stores';
import type { ScreenProps } from '@/navigation/types';
import { useCart } from '@/state/carts';

import { resolveChoices } from './checkoutChoices';
import { CheckoutForm } from './CheckoutForm';

export function CheckoutScreen({ route, navigation }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation('food');
  const { storeId } = route.params;
  const cart = useCart(storeId);
  const storeQuery = useStore(storeId);
  const addressesQuery = useAddresses();
  const configQuery = useConfig();
  const store = getUsableData(storeQuery);
  const addresses = addressesQuery.data;
  const config = configQuery.data;

  if (!cart) {
    return (
      <Screen scroll title={t('checkout.title')}>
        <EmptyState
          icon="cart"
          title={t('cart.empty')}
          message={t('cart.emptyMessage')}
          action={{
            label: t('cart.browse'),
            onPress: () => navigation.popTo('Store', { storeId }),
          }}
        />
      </Screen>
    );
  }
  if (!store || !addresses || !config) {
    const failedQuery = [storeQuery, addressesQuery, configQuery].find((query) => query.error);
    return (
      <Screen scroll title={t('checkout.title')}>
        <QueryFallback
          query={failedQuery ?? storeQuery}
          removedTitle={t('store.removed')}
          skeleton={<SkeletonRows count={4} imageSize={44} />}
        />
      </Screen>
    );
  }

  const offersOnlinePayment = config.features.onlinePayment;
  const choices = resolveChoices(cart, { store, addresses, offersOnlinePayment });
  return (
    <CheckoutForm
      store={store}
      cart={cart}
      choices={choices}
      offersOnlinePayment={offersOnlinePayment}
    />
  );
}
