import { z } from 'zod';

import type { StoreDetail } from '@/lib/api/stores';
import { singleImageSchema, toDraftImages } from '@/lib/draftImages';
import { contactPhoneSchema, createTextSchema, optionalPriceSchema } from '@/lib/fieldSchemas';
import { getCoordinates } from '@/lib/geo/coordinates';
import { formatPriceInput } from '@/lib/money';
import { formatPhone } from '@/lib/phone';
import { i18n } from '@/locales/i18n';

import { pinSchema } from '../pin';

export const MAX_STORE_NAME_LENGTH = 30;

/** An empty field means no fee. */
const feeSchema = optionalPriceSchema.transform((fen) => fen ?? 0);

/** Outputs the request body. */
export const storeSchema = z
  .object({
    imageUrl: singleImageSchema,
    name: createTextSchema({ min: 2, max: MAX_STORE_NAME_LENGTH }),
    hoursText: createTextSchema({ min: 1, max: 40 }),
    phone: contactPhoneSchema,
    addressText: createTextSchema({ min: 1, max: 100 }),
    pin: pinSchema,
    supportsDelivery: z.boolean(),
    supportsPickup: z.boolean(),
    deliveryFeeFen: feeSchema,
    deliveryRadiusMeters: z.string().transform((meters) => (meters ? Number(meters) : undefined)),
    minOrderFen: feeSchema,
    packagingFeeFen: feeSchema,
    licenseImageUrl: singleImageSchema,
  })
  .refine((store) => store.supportsDelivery || store.supportsPickup, {
    path: ['supportsPickup'],
    error: () => i18n.t('food:settings.modeRequired'),
  })
  .transform(({ pin, ...fields }) => ({
    ...fields,
    ...pin,
    // The form hides the radius while the store has no pin to measure it from.
    deliveryRadiusMeters: pin ? fields.deliveryRadiusMeters : undefined,
  }));

export type StoreFormValues = z.input<typeof storeSchema>;
export type StoreFormOutput = z.output<typeof storeSchema>;

export function getStoreFormValues(store: StoreDetail | undefined): StoreFormValues {
  return {
    imageUrl: toDraftImages([store?.imageUrl]),
    name: store?.name ?? '',
    hoursText: store?.hoursText ?? '',
    phone: formatPhone(store?.phone ?? ''),
    addressText: store?.addressText ?? '',
    pin: getCoordinates(store ?? {}),
    supportsDelivery: store?.supportsDelivery ?? true,
    supportsPickup: store?.supportsPickup ?? true,
    deliveryFeeFen: formatPriceInput(store?.deliveryFeeFen),
    deliveryRadiusMeters: store?.deliveryRadiusMeters?.toString() ?? '',
    minOrderFen: formatPriceInput(store?.minOrderFen),
    packagingFeeFen: formatPriceInput(store?.packagingFeeFen),
    licenseImageUrl: toDraftImages([store?.licenseImageUrl]),
  };
}
