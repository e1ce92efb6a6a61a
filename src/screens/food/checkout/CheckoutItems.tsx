import { StyleSheet } from 'react-native';

import { FeeBreakdown } from '@/components/orders/FeeBreakdown';
import { QueryView } from '@/components/query/QueryView';
import { Card } from '@/components/ui/Card';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import type { StoreDetail } from '@/lib/api/stores';
import { priceCart, type CartLine } from '@/lib/cart';

import { CartLineRow } from '../CartLineRow';
import { StoreTitleRow } from '../StoreTitleRow';
import type { Checkout } from './useCheckout';

type CheckoutItemsProps = { store: StoreDetail; lines: readonly CartLine[]; checkout: Checkout };

/** The cart at the quoted prices. The quote has no price for a sold-out or deleted dish. */
export function CheckoutItems({ store, lines, checkout }: CheckoutItemsProps) {
  return (
    <QueryView query={checkout.quoteQuery} skeleton={<SkeletonRows count={2} imageSize={48} />}>
      {(quote) => (
        <Card style={styles.card}>
          <StoreTitleRow store={store} />
          {priceCart(lines, store.items).lines.map((line) => (
            <CartLineRow
              key={line.itemId}
              line={line}
              unitPriceFen={quote.items.find(({ itemId }) => itemId === line.itemId)?.priceFen}
              imageUrl={line.imageUrl}
              onChange={checkout.changeLine}
            />
          ))}
          <FeeBreakdown order={quote} />
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
