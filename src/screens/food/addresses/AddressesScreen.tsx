import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { AddressList } from './AddressList';

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>) {
  const { t } = useTranslation('food');
  return (
    <AddressList title={t('addresses.title')} onAdd={() => navigation.navigate('AddressEditor')} />
  );
}
