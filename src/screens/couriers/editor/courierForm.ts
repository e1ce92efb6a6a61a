import { z } from 'zod';

import type { CourierPoint, CourierPointInput } from '@/lib/api/couriers';
import { contactPhoneSchema, createTextSchema } from '@/lib/fieldSchemas';
import { formatPhone } from '@/lib/phone';
import { trimText } from '@/lib/text';
import { i18n } from '@/locales/i18n';

import { COURIER_TYPES } from '../courierTypes';

export const MAX_LENGTHS = { name: 40, addressText: 120, hoursText: 60 };

const optionalPhoneSchema = z
  .string()
  .transform((text) => trimText(text) || undefined)
  .pipe(contactPhoneSchema.optional());

const locationSchema = z
  .object({ lat: z.number(), lng: z.number() })
  .nullable()
  .transform((location, context) => {
    if (location) return location;
    context.addIssue({ code: 'custom', message: i18n.t('couriers:editor.locationRequired') });
    return z.NEVER;
  });

export const courierFormSchema = z
  .object({
    type: z.enum(COURIER_TYPES),
    name: createTextSchema({ min: 1, max: MAX_LENGTHS.name }),
    addressText: createTextSchema({ min: 1, max: MAX_LENGTHS.addressText }),
    location: locationSchema,
    hoursText: createTextSchema({ max: MAX_LENGTHS.hoursText }),
    phone: optionalPhoneSchema,
  })
  .transform(({ location, ...fields }): CourierPointInput => ({ ...fields, ...location }));

export type CourierFormValues = z.input<typeof courierFormSchema>;

export function getInitialValues(point: CourierPoint | undefined): CourierFormValues {
  if (!point) {
    return { type: 'express', name: '', addressText: '', location: null, hoursText: '', phone: '' };
  }
  const { type, name, addressText, lat, lng, hoursText, phone } = point;
  return { type, name, addressText, location: { lat, lng }, hoursText, phone: formatPhone(phone) };
}
