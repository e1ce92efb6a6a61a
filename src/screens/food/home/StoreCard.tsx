import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { spacing } from '@/constants/theme';
import type { Store } from '@/lib/api/stores';
import { countCartItems } from '@/lib/cart';
import { joinDetails } from '@/lib/text';
import { useCart } from '@/state/carts';

import { formatDeliveryFee, formatMinimumOrder } from '../storeFacts';
import { StoreSummary } from '../StoreSummary';

export function StoreCard({ store }: { store: Store }) {
  const { t } = useTranslation('food');
  const navigation = useNavigation();
  const cartItemCount = countCartItems(useCart(store.id)?.lines ?? []);
  const secondFact =
    store.open && store.supportsDelivery ? formatDeliveryFee(store, t) : store.hoursText;
  return (
    <Card onPress={() => navigation.navigate('Store', { storeId: store.id })} style={styles.card}>
      <StoreSummary
        store={store}
        detailLines={[joinDetails(formatMinimumOrder(store, t), secondFact)]}
        accessory={
          cartItemCount > 0 && (
            <View accessible aria-label={t('home.cartCount', { count: cartItemCount })}>
              <Tag icon="cart" label={String(cartItemCount)} tone="warning" />
            </View>
          )
        }
      />
      {store.matchedItemNames && (
        <View style={styles.matches}>
          {store.matchedItemNames.map((name, index) => (
            <Tag key={index} icon="restaurant-outline" label={name} style={styles.match} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  matches: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  match: { maxWidth: '100%' },
});
