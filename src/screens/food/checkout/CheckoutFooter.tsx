import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice, type Action } from '@/components/ui/Notice';
import { Price } from '@/components/ui/Price';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { OrderQuote } from '@/lib/api/orders';

import { formatPayMethod } from '../payMethod';
import type { Checkout } from './useCheckout';

type BlockerCode = OrderQuote['blockers'][number]['code'];

type CheckoutFooterProps = { storeId: string; checkout: Checkout };

export function CheckoutFooter({ storeId, checkout }: CheckoutFooterProps) {
  const { t } = useTranslation('food');
  const isOnline = useIsOnline();
  const { quote, quoteQuery } = checkout;
  return (
    <>
      <CheckoutNotice storeId={storeId} checkout={checkout} />
      <View style={styles.row}>
        <View accessible style={styles.total}>
          {quote && (
            <Price
              fen={quote.totalFen}

              color={quoteQuery.isPlaceholderData ? 'textMuted' : 'price'}
            />
          )}
          {!quote && quoteQuery.isFetching && <Skeleton width={88} height={24} />}
          <Text variant="caption" color="textMuted" testID="footer-pay-method">
            {formatPayMethod(checkout.choices, t)}
          </Text>
        </View>
        <Button
          label={t('checkout.placeOrder')}
          loading={checkout.isPlacingOrder}
          disabled={!isOnline || !checkout.canPlaceOrder}
          onPress={checkout.placeOrder}
          style={styles.submit}
        />
      </View>
    </>
  );
}

/** The most important reason why the order cannot be, or was not, placed. */
function CheckoutNotice({ storeId, checkout }: CheckoutFooterProps) {
  const { t } = useTranslation(['food', 'common']);
  const navigation = useNavigation();
  const { quote, priceChanges, errorMessage, noteError } = checkout;
  const blocker = quote?.blockers.at(0);
  const blockerActions: Partial<Record<BlockerCode, Action>> = {
    below_minimum: {
      label: t('checkout.addMore'),
      onPress: () => navigation.dispatch(StackActions.popTo('Store', { storeId })),
    },
    address_required: {
      label: t('common:actions.add'),
      onPress: () => navigation.navigate('AddressEditor', { storeId }),
    },
  };

  if (checkout.isUnconfirmed) {
    const showOrders = { label: t('orders.title'), onPress: () => navigation.navigate('MyOrders') };
    return <Notice tone="danger" message={t('checkout.unconfirmed')} action={showOrders} />;
  }
  if (blocker) return <Notice message={blocker.message} action={blockerActions[blocker.code]} />;
  if (priceChanges.length > 0)
    return (
      <Notice tone="danger" title={t('checkout.pricesChanged')} message={priceChanges.join('\n')} />
    );
  if (errorMessage) return <Notice tone="danger" message={errorMessage} />;
  if (noteError) return <Notice title={t('checkout.note')} message={noteError} />;
  return null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  total: { flex: 1 },
  submit: { minWidth: 132 },
});
