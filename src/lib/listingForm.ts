import { z } from 'zod';

import { CATEGORIES, LISTING_CATEGORIES, type ListingCategory } from '@/constants/categories';
import { i18n } from '@/locales/i18n';

import type { Schemas } from './api/client';
import { imageListSchema, toDraftImages } from './draftImages';
import { createTextSchema, mobilePhoneSchema, optionalPriceSchema } from './fieldSchemas';
import { formatPriceInput } from './money';
import { formatPhone } from './phone';
import { trimText } from './text';

export const TITLE_LIMITS = { min: 4, max: 40 };
export const DESCRIPTION_LIMITS = { min: 10, max: 2000 };

/** Takes the Post Editor's fields and outputs the request body. */
export const listingFormSchema = z
  .object({
    category: z.enum(LISTING_CATEGORIES),
    propertyDeal: z.enum(['rent', 'sale']),
    images: imageListSchema,
    title: createTextSchema(TITLE_LIMITS),
    description: createTextSchema(DESCRIPTION_LIMITS),
    price: optionalPriceSchema,
    priceMax: optionalPriceSchema,
    priceUnit: z.custom<Schemas['PriceUnit']>(),
    contactPhone: mobilePhoneSchema,
    areaName: z.string(),
    location: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  })
  .refine(({ price, priceMax }) => priceMax === undefined || price !== undefined, {
    path: ['price'],
    error: () => i18n.t('listings:editor.priceRequiredForRange'),
  })
  .refine(
    ({ price, priceMax }) => priceMax === undefined || price === undefined || priceMax >= price,
    {
      path: ['priceMax'],
      error: () => i18n.t('listings:price.rangeReversed'),
    },
  )
  .transform((fields): Schemas['ListingInput'] => ({
    category: fields.category,
    title: fields.title,
    description: fields.description,
    contactPhone: fields.contactPhone,
    priceFen: fields.price,
    priceMaxFen: fields.priceMax,
    priceUnit: fields.price === undefined ? undefined : fields.priceUnit,
    propertyDeal: CATEGORIES[fields.category].isProperty ? fields.propertyDeal : undefined,
    imageUrls: fields.images,
    areaName: fields.areaName || undefined,
    ...fields.location,
  }));

export type ListingFormValues = z.input<typeof listingFormSchema>;

/** Maps the request fields that a 422 names to form fields of another name. */
export const FORM_FIELD_NAMES = {
  imageUrls: 'images',
  priceFen: 'price',
  priceMaxFen: 'priceMax',
  lat: 'location',
  lng: 'location',
} as const;

/** The units that fit a listing; the first is the default. A sale has a total price, and a rent a periodic one. */
export function getPriceUnits(
  category: ListingCategory,
  propertyDeal: Schemas['PropertyDeal'],
): Schemas['PriceUnit'][] {
  const { isProperty, priceUnits } = CATEGORIES[category];
  return priceUnits.filter(
    (unit) => !isProperty || (unit === 'total') === (propertyDeal === 'sale'),
  );
}

export function createEmptyValues(
  category: ListingCategory,
  accountPhone: string,
): ListingFormValues {
  return {
    category,
    propertyDeal: 'rent',
    images: [],
    title: '',
    description: '',
    price: '',
    priceMax: '',
    priceUnit: CATEGORIES[category].priceUnits[0],
    contactPhone: formatPhone(accountPhone),
    areaName: '',
    location: null,
  };
}

export function convertListingToValues(listing: Schemas['Listing']): ListingFormValues {
  const { category, propertyDeal = 'rent', lat, lng } = listing;
  return {
    category,
    propertyDeal,
    images: toDraftImages(listing.imageUrls),
    title: listing.title,
    description: listing.description,
    price: formatPriceInput(listing.priceFen),
    priceMax: formatPriceInput(listing.priceMaxFen),
    priceUnit: listing.priceUnit ?? getPriceUnits(category, propertyDeal)[0] ?? 'total',
    contactPhone: formatPhone(listing.contactPhone),
    areaName: listing.areaName ?? '',
    location: lat === undefined || lng === undefined ? null : { lat, lng },
  };
}

/** Whether `values` hold work that a draft should keep. For an edit, that is any change to `editedListing`. */
export function hasUnsavedWork(
  values: ListingFormValues,
  editedListing: Schemas['Listing'] | undefined,
): boolean {
  if (editedListing)
    return JSON.stringify(values) !== JSON.stringify(convertListingToValues(editedListing));
  return (
    values.images.length > 0 || trimText(values.title + values.description + values.price) !== ''
  );
}
