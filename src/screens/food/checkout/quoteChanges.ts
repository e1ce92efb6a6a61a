import type { TFunction } from 'i18next';

import type { OrderQuote } from '@/lib/api/orders';
import { formatMoney } from '@/lib/money';

/** Returns one line of text for each dish price, fee and total that differs between two quotes. */
export function describeQuoteChanges(
  previous: OrderQuote,
  current: OrderQuote,
  t: TFunction<'food'>,
): string[] {
  const amounts = [
    ...current.items.map(({ itemId, name, priceFen }) => ({
      label: name,
      previousFen: previous.items.find((item) => item.itemId === itemId)?.priceFen ?? priceFen,
      currentFen: priceFen,
    })),
    {
      label: t('fees.packaging'),
      previousFen: previous.packagingFen,
      currentFen: current.packagingFen,
    },
    {
      label: t('fees.delivery'),
      previousFen: previous.deliveryFen,
      currentFen: current.deliveryFen,
    },
    { label: t('fees.total'), previousFen: previous.totalFen, currentFen: current.totalFen },
  ];
  return amounts
    .filter(({ previousFen, currentFen }) => previousFen !== currentFen)
    .map(({ label, previousFen, currentFen }) =>
      t('checkout.priceChange', {
        label,
        previous: formatMoney(previousFen),
        current: formatMoney(currentFen),
      }),
    );
}
