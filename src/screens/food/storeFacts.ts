import type { TFunction } from 'i18next';

import type { Store } from '@/lib/api/stores';
import { formatMoney } from '@/lib/money';

/** Chinese has one term for the minimum order of a delivery and another for that of a pickup. */
function getMainMode(store: Store) {
  return store.supportsDelivery ? 'delivery' : 'pickup';
}

export function formatMinimumOrder(store: Store, t: TFunction<'food'>): string {
  if (store.minOrderFen === 0) return t(`store.noMinimum.${getMainMode(store)}`);
  return t(`store.minimum.${getMainMode(store)}`, { amount: formatMoney(store.minOrderFen) });
}

export function formatShortfall(store: Store, itemsFen: number, t: TFunction<'food'>): string {
  const amount = formatMoney(store.minOrderFen - itemsFen);
  return t(`cart.belowMinimum.${getMainMode(store)}`, { amount });
}

export function formatDeliveryFee({ deliveryFeeFen }: Store, t: TFunction<'food'>): string {
  return deliveryFeeFen === 0
    ? t('store.freeDelivery')
    : t('store.deliveryFee', { amount: formatMoney(deliveryFeeFen) });
}

export function formatRadius(radiusMeters: number, t: TFunction<'food'>): string {
  return t('store.radiusValue', { kilometers: radiusMeters / 1000 });
}
