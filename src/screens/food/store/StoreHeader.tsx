import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useDialPhone } from '@/hooks/useDialPhone';
import { isTakingOrders, type StoreDetail } from '@/lib/api/stores';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';

import { formatDeliveryFee } from '../storeFacts';
import { StoreSummary } from '../StoreSummary';

export function StoreHeader({ store }: { store: StoreDetail }) {
  const { t } = useTranslation('food');
  const navigation = useNavigation();
  const dialPhone = useDialPhone();
  const { phone, packagingFeeFen } = store;
  const fees = joinDetails(
    store.supportsDelivery && formatDeliveryFee(store, t),
    packagingFeeFen > 0 && t('store.packagingFee', { amount: formatMoney(packagingFeeFen) }),
  );
  return (
    <>
      <Card style={styles.card}>
        <StoreSummary
          store={{ ...store, open: isTakingOrders(store) }}
          detailLines={[store.hoursText, fees]}
        />
        <Divider style={styles.divider} />
        <View style={styles.row}>
          <Touchable
            aria-label={t('store.info')}
            onPress={() => navigation.navigate('StoreInfo', { storeId: store.id })}
            style={styles.infoLink}
          >
            <Icon name="location-outline" size={16} color="textMuted" />
            <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.address}>
              {store.addressText}
            </Text>
            <Text variant="caption" weight="semibold" color="accent">
              {t('store.info')}
            </Text>
            <Icon name="chevron-forward" size={14} color="accent" />
          </Touchable>
          {phone ? (
            <IconButton
              icon="call"
              size={18}
              color="accent"
              label={t('store.call')}
              onPress={() => dialPhone(phone)}
              style={styles.call}
            />
          ) : null}
        </View>
      </Card>
      {store.takenDownAt ? <Notice tone="danger" message={t('store.takenDown')} /> : null}
      {!store.open && <Notice icon="moon" message={t('store.closedNotice')} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  divider: { marginTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  infoLink: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  address: { flex: 1 },
  call: { marginRight: -spacing.md },
});
