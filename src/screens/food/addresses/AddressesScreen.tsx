import { useTranslation } from 'react-i18next';

import { AddressList } from './AddressList';

export function AddressesScreen() {
  const { t } = useTranslation('food');
  return <AddressList title={t('addresses.title')} />;
}
