import type { IconName } from '@/components/ui/Icon';
import type { Schemas } from '@/lib/api/client';

import type { Hue } from './theme';

export type ListingCategory = Schemas['ListingCategory'];

type CategoryDefinition = {
  icon: IconName;
  hue: Hue;
  allowsImages: boolean;
  /** An industry entry is a storefront with an intro and products, and never expires. */
  isIndustry?: boolean;
  /** A job's price is called salary. */
  isJob?: boolean;
  /** A property listing says whether it is for rent or for sale. */
  isProperty?: boolean;
  /** The editor offers an upper price. */
  hasPriceRange?: boolean;
  /** The units that the editor and the filter offer; the first is the default. */
  priceUnits: readonly [Schemas['PriceUnit'], ...Schemas['PriceUnit'][]];
};

const SALARY_UNITS = ['month', 'day', 'hour', 'piece', 'year'] as const;
const PROPERTY_UNITS = ['month', 'year', 'day', 'total'] as const;

export const CATEGORIES: Record<ListingCategory, CategoryDefinition> = {
  hire: {
    icon: 'briefcase',
    hue: 'violet',
    allowsImages: false,
    isJob: true,
    hasPriceRange: true,
    priceUnits: SALARY_UNITS,
  },
  seekJob: {
    icon: 'id-card',
    hue: 'blue',
    allowsImages: false,
    isJob: true,
    hasPriceRange: true,
    priceUnits: SALARY_UNITS,
  },
  sell: { icon: 'pricetags', hue: 'orange', allowsImages: true, priceUnits: ['total', 'piece'] },
  wantBuy: {
    icon: 'bag-handle',
    hue: 'pink',
    allowsImages: true,
    hasPriceRange: true,
    priceUnits: ['total', 'piece'],
  },
  propertyOffer: {
    icon: 'home',
    hue: 'green',
    allowsImages: true,
    isProperty: true,
    priceUnits: PROPERTY_UNITS,
  },
  propertyWant: {
    icon: 'key',
    hue: 'cyan',
    allowsImages: false,
    isProperty: true,
    hasPriceRange: true,
    priceUnits: PROPERTY_UNITS,
  },
  service: {
    icon: 'construct',
    hue: 'amber',
    allowsImages: true,
    priceUnits: ['total', 'hour', 'day', 'month', 'piece'],
  },
  cooperation: {
    icon: 'people',
    hue: 'indigo',
    allowsImages: false,
    priceUnits: ['total', 'month', 'year'],
  },
  kidswear: {
    icon: 'shirt',
    hue: 'pink',
    allowsImages: true,
    isIndustry: true,
    hasPriceRange: true,
    priceUnits: ['piece', 'total'],
  },
  processing: {
    icon: 'cut',
    hue: 'blue',
    allowsImages: true,
    isIndustry: true,
    hasPriceRange: true,
    priceUnits: ['piece', 'total'],
  },
  surplus: { icon: 'cube', hue: 'amber', allowsImages: true, priceUnits: ['piece', 'total'] },
};

/** Every category, in display order. */
export const LISTING_CATEGORIES = Object.keys(CATEGORIES) as ListingCategory[];

export const PROPERTY_DEALS: readonly Schemas['PropertyDeal'][] = ['rent', 'sale'];

/** Narrows a value from outside the app, such as a deep link's parameter. */
export function parseCategory(value: string | undefined): ListingCategory | undefined {
  return LISTING_CATEGORIES.find((category) => category === value);
}
