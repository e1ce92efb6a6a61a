import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/query/PagedList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAddresses, type Address } from '@/lib/api/addresses';

import { AddressSummary } from '../AddressSummary';

type AddressListProps = {
  title: string;
  /** Makes the list a single choice. Without it, pressing an address opens the editor. */
  selection?: { addressId: string | undefined; onChange: (address: Address) => void };
  onAdd: () => void;
};

export function AddressList({ title, selection, onAdd }: AddressListProps) {
  const { t } = useTranslation('food');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const addresses = useAddresses();

  function editAddress(address: Address) {
    navigation.navigate('AddressEditor', { addressId: address.id });
  }

  function renderAddress(address: Address) {
    const isSelected = selection && address.id === selection.addressId;
    return (
      <Card padded={false} style={styles.card}>
        <Touchable
          role={selection ? 'radio' : 'button'}
          aria-checked={isSelected}
          onPress={() => (selection?.onChange ?? editAddress)(address)}
          style={styles.address}
        >
          {selection ? (
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'accent' : 'textMuted'}
            />
          ) : (
            <IconTile icon="location" />
          )}
          <AddressSummary address={address} />
        </Touchable>
        <IconButton
          icon="create-outline"
          size={20}
          color="textMuted"
          label={t('addresses.editNamed', { detail: address.detail })}
          onPress={() => editAddress(address)}
        />
      </Card>
    );
  }

  return (
    <Screen
      title={title}
      footer={<Button icon="add" label={t('addresses.add')} disabled={!isOnline} onPress={onAdd} />}
    >
      <PagedList
        query={addresses}
        keyExtractor={(address) => address.id}
        renderItem={renderAddress}
        skeleton={<SkeletonRows count={3} imageSize={44} />}
        empty={{
          icon: 'location',
          title: t('addresses.emptyTitle'),
          message: t('addresses.emptyMessage'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  address: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    paddingRight: 0,
  },
});
