import { z } from 'zod';

import { i18n } from '@/locales/i18n';

import type { Product, ProductInput } from './api/products';
import { imageListSchema, toDraftImages } from './draftImages';
import { createTextSchema, optionalPriceSchema } from './fieldSchemas';
import { formatPriceInput } from './money';
import { trimText } from './text';

export const NAME_LIMITS = { min: 2, max: 40 };
export const DESCRIPTION_LIMITS = { max: 2000 };

const nameSchema = createTextSchema(NAME_LIMITS);

/** Takes the product editor's fields and outputs the request body. */
export const productFormSchema = z
  .object({
    listingId: z.string().min(1, { error: () => i18n.t('products:editor.storefrontRequired') }),
    images: imageListSchema,
    name: nameSchema,
    description: createTextSchema(DESCRIPTION_LIMITS),
    minPrice: optionalPriceSchema,
    maxPrice: optionalPriceSchema,
  })
  .refine(({ minPrice, maxPrice }) => maxPrice === undefined || minPrice !== undefined, {
    path: ['minPrice'],
    error: () => i18n.t('products:editor.minPriceRequired'),
  })
  .refine(({ minPrice = 0, maxPrice = Infinity }) => minPrice <= maxPrice, {
    path: ['maxPrice'],
    error: () => i18n.t('products:editor.rangeReversed'),
  })
  .transform(({ images, minPrice, maxPrice, ...fields }): ProductInput => ({
    ...fields,
    imageUrls: images,
    priceMinFen: minPrice,
    priceMaxFen: maxPrice,
  }));

export type ProductFormValues = z.input<typeof productFormSchema>;

/** Maps the request fields that a 422 names to form fields of another name. */
export const FORM_FIELD_NAMES = {
  imageUrls: 'images',
  priceMinFen: 'minPrice',
  priceMaxFen: 'maxPrice',
} as const;

export function createEmptyValues(listingId: string): ProductFormValues {
  return { listingId, images: [], name: '', description: '', minPrice: '', maxPrice: '' };
}

export function convertProductToValues(product: Product): ProductFormValues {
  return {
    listingId: product.listingId,
    images: toDraftImages(product.imageUrls),
    name: product.name,
    description: product.description,
    minPrice: formatPriceInput(product.priceMinFen),
    maxPrice: formatPriceInput(product.priceMaxFen),
  };
}

/** Punctuation that ends a clause. A Latin mark counts only before a space, so that 19.9 stays whole. */
const CLAUSE_END = /[，。；！？\n]|[,.;!?](?:\s|$)/;

/** Returns the first clause of `transcript` if it is a valid product name. */
export function suggestProductName(transcript: string): string | undefined {
  return nameSchema.safeParse(transcript.split(CLAUSE_END)[0]).data;
}

/** Whether `values` hold work that a draft should keep. For an edit, that is any change to `editedProduct`. */
export function hasUnsavedWork(values: ProductFormValues, editedProduct?: Product): boolean {
  if (editedProduct)
    return JSON.stringify(values) !== JSON.stringify(convertProductToValues(editedProduct));
  const { images, name, description, minPrice, maxPrice } = values;
  return images.length > 0 || trimText(name + description + minPrice + maxPrice) !== '';
}
