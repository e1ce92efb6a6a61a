import type { TFunction } from 'i18next';

import type { Order } from '@/lib/api/orders';

/** Payment at handover is named after the mode: on delivery or on pickup. */
export function formatPayMethod(
  { payMethod, mode }: Pick<Order, 'payMethod' | 'mode'>,
  t: TFunction<'food'>,
): string {
  return t(`payMethod.${payMethod === 'online' ? 'online' : mode}`);
}
