import { CATEGORIES, type ListingCategory } from '@/constants/categories';
import type { Schemas } from '@/lib/api/client';
import { formatDate } from '@/lib/time';
import { i18n } from '@/locales/i18n';

type CategorizedListing = { category: ListingCategory; propertyDeal?: Schemas['PropertyDeal'] };

/** The category's name or, for a property listing, whether it is to rent or to buy. */
export function formatListingKind({ category, propertyDeal }: CategorizedListing): string {
  if (propertyDeal && (category === 'propertyOffer' || category === 'propertyWant')) {
    return i18n.t(`listings:propertyKind.${category}.${propertyDeal}`);
  }
  return i18n.t(`common:category.${category}`);
}

export function formatExpiry(expiresAt: string | undefined): string | undefined {
  return expiresAt && i18n.t('listings:mine.expiresOn', { date: formatDate(expiresAt) });
}

export function formatPriceLabel(category: ListingCategory | undefined): string {
  return i18n.t(
    category && CATEGORIES[category].isJob ? 'listings:price.salary' : 'listings:price.price',
  );
}
