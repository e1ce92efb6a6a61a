import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { QueryView } from '@/components/query/QueryView';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useAddresses, type Address } from '@/lib/api/addresses';
import type { ScreenProps } from '@/navigation/types';
import { updateCart } from '@/state/carts';

import { AddressForm } from './AddressForm';

/** Edits the address `addressId`, or adds one. */
export function AddressEditorScreen({ route, navigation }: ScreenProps<'AddressEditor'>) {
  const { t } = useTranslation(['food', 'common']);
  const { addressId, storeId } = route.params ?? {};
  const query = useAddresses();
  const address = query.data?.find(({ id }) => id === addressId);

  function selectForCart(savedAddress: Address) {
    if (storeId) updateCart(storeId, { addressId: savedAddress.id });
  }

  if (address || !addressId) return <AddressForm address={address} onSaved={selectForCart} />;
  return (
    <Screen scroll title={t('addresses.edit')}>
      <QueryView query={query} skeleton={<SkeletonRows count={3} imageSize={0} />}>
        {() => (
          <EmptyState
            icon="location"
            title={t('addresses.removed')}
            action={{ label: t('common:actions.goBack'), onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
