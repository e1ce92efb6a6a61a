import { z } from 'zod';

import { createTextSchema, mobilePhoneSchema } from '@/lib/fieldSchemas';
import { i18n } from '@/locales/i18n';

import { pinSchema } from '../pin';

export const MAX_DETAIL_LENGTH = 100;

/** Outputs the request body. The pin is optional only on a phone that has no map. */
export function createAddressSchema({ isPinRequired }: { isPinRequired: boolean }) {
  return z
    .object({
      pin: pinSchema.refine((pin) => pin !== null || !isPinRequired, {
        error: () => i18n.t('food:addresses.pinRequired'),
      }),
      detail: createTextSchema({ min: 2, max: MAX_DETAIL_LENGTH }),
      contactName: createTextSchema({ min: 1, max: 20 }),
      phone: mobilePhoneSchema,
    })
    .transform(({ pin, ...fields }) => ({ ...fields, ...pin }));
}
