import { subDays } from 'date-fns';

import {
  createEmptyValues,
  getPriceUnits,
  listingFormSchema,
  type ListingFormValues,
} from './listingForm';

function parseForm(overrides: Partial<ListingFormValues>) {
  const values = {
    ...createEmptyValues('sell', '13800000001'),
    title: '儿童自行车',
    description: '十六寸，带辅助轮，骑了半年。',
    ...overrides,
  };
  return listingFormSchema.safeParse(values);
}

function findInvalidFields(overrides: Partial<ListingFormValues>) {
  return parseForm(overrides).error?.issues.map((issue) => issue.path[0]) ?? [];
}

test('a title of 40 astral characters is valid', () => {
  expect(findInvalidFields({ title: '𠮷'.repeat(40) })).toEqual([]);
});

test.each([
  ['title', { title: '  自行车　' }],
  ['title', { title: '车'.repeat(41) }],
  ['description', { description: '车'.repeat(2001) }],
  ['contactPhone', { contactPhone: '0572-3188888' }],
  ['price', { priceMax: '20' }],
  ['priceMax', { price: '30', priceMax: '20' }],
  ['images', { images: [{ fileName: 'pending.jpg' }] }],
  [
    'images',
    {
      images: [
        { fileName: 'expired.jpg', url: '/media/1', uploadedAt: subDays(new Date(), 7).getTime() },
      ],
    },
  ],
])('%s is invalid in case %#', (field, overrides) => {
  expect(findInvalidFields(overrides)).toEqual([field]);
});

test('the request has no unit without a price', () => {
  expect(parseForm({ price: ' ' }).data).toMatchObject({
    priceFen: undefined,
    priceUnit: undefined,
  });
});

test('the request has no propertyDeal outside the property categories', () => {
  expect(parseForm({ propertyDeal: 'sale' }).data).toMatchObject({ propertyDeal: undefined });
});

test('a property sale has only a total price', () => {
  expect(getPriceUnits('propertyOffer', 'sale')).toEqual(['total']);
});
