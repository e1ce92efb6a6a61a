import { useTranslation } from 'react-i18next';

import { useAddresses, type Address } from '@/lib/api/addresses';
import type { ScreenProps } from '@/navigation/types';
import { updateCart, useCart } from '@/state/carts';

import { AddressList } from './AddressList';
import { resolveAddress } from '../checkout/checkoutChoices';

/** Chooses the delivery address for the cart of one store. */
export function AddressPickerScreen({ route, navigation }: ScreenProps<'AddressPicker'>) {
  const { t } = useTranslation('food');
  const { storeId } = route.params;
  const selectedAddress = resolveAddress(useAddresses().data ?? [], useCart(storeId)?.addressId);

  function selectAddress(address: Address) {
    updateCart(storeId, { addressId: address.id });
    navigation.goBack();
  }

  return (
    <AddressList
      title={t('addresses.chooseTitle')}
      selection={{ addressId: selectedAddress?.id, onChange: selectAddress }}
      onAdd={() => navigation.replace('AddressEditor', { storeId })}
    />
  );
}
