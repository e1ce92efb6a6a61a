import type { TFunction } from 'i18next';

import type { Store } from '@/lib/api/stores';
import { formatMoney } from '@/lib/money';

export function formatMinimumOrder(store: Store, t: TFunction<'food'>): string {
  if (store.minOrderFen === 0) return t('store.noMinimum');
  const amount = formatMoney(store.minOrderFen);
  return t(store.supportsDelivery ? 'store.minimumDelivery' : 'store.minimumPickup', { amount });
}

export function formatDeliveryFee({ deliveryFeeFen }: Store, t: TFunction<'food'>): string {
  return deliveryFeeFen === 0
    ? t('store.freeDelivery')
    : t('store.deliveryFee', { amount: formatMoney(deliveryFeeFen) });
}

export function formatRadius(radiusMeters: number, t: TFunction<'food'>): string {
  return t('store.radiusValue', { kilometers: radiusMeters / 1000 });
}
