import { useTranslation } from 'react-i18next';

import type { Address } from '@/lib/api/addresses';
import type { ScreenProps } from '@/navigation/types';
import { updateCart } from '@/state/carts';

import { AddressList } from './AddressList';

/** Chooses the delivery address for the cart of one store. */
export function AddressPickerScreen({ route, navigation }: ScreenProps<'AddressPicker'>) {
  const { t } = useTranslation('food');
  const { storeId, selectedAddressId } = route.params;

  function selectAddress(address: Address) {
    updateCart(storeId, { addressId: address.id });
    navigation.goBack();
  }

  return (
    <AddressList
      title={t('addresses.chooseTitle')}
      selection={{ addressId: selectedAddressId, onChange: selectAddress }}
    />
  );
}
