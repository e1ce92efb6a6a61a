import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { StoreDetail } from '@/lib/api/stores';
import { updateCart } from '@/state/carts';

import { AddressSummary } from '../AddressSummary';
import type { CheckoutChoices } from './checkoutChoices';

const MODES = ['delivery', 'pickup'] as const;

type HandoverSelectorProps = {
  store: StoreDetail;
  choices: CheckoutChoices;
  onChangeMode: (mode: CheckoutChoices['mode']) => void;
};

/** The choice between the modes that the store supports, and where the food changes hands. */
export function HandoverSelector({
  store,
  choices: { mode, address },
  onChangeMode,
}: HandoverSelectorProps) {
  const { t } = useTranslation('food');
  const navigation = useNavigation();

  function chooseAddress() {
    // Saving the default keeps it selected when an edit to another address reorders the list.
    updateCart(store.id, { addressId: address?.id });
    navigation.navigate(address ? 'AddressPicker' : 'AddressEditor', { storeId: store.id });
  }

  return (
    <View style={styles.selector}>
      {store.supportsDelivery && store.supportsPickup ? (
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(`mode.${value}`) }))}
          value={mode}
          onChange={onChangeMode}
        />
      ) : (
        <Notice tone="accent" message={t(`checkout.only.${mode}`)} />
      )}
      {mode === 'delivery' ? (
        <Card onPress={chooseAddress} style={styles.row}>
          <IconTile icon={address ? 'location' : 'add'} />
          {address ? (
            <AddressSummary address={address} />
          ) : (
            <Text variant="cardTitle" color="accent" style={styles.texts}>
              {t('checkout.addAddress')}
            </Text>
          )}
          <Icon name="chevron-forward" size={16} color="textMuted" />
        </Card>
      ) : (
        <Card style={styles.row}>
          <IconTile icon="walk" hue="green" />
          <View style={styles.texts}>
            <Text weight="semibold">
              {store.addressText ?? t('checkout.pickupAt', { name: store.name })}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('checkout.pickupPrivacy')}
            </Text>
          </View>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
