import { z } from 'zod';

import { i18n } from '@/locales/i18n';

import { formatMoney, MAX_FEN, parsePrice } from './money';
import { parseContactPhone, parseMobilePhone } from './phone';
import { countCharacters, trimText } from './text';

// Each schema takes the text of a field and outputs the value that the API expects.
// Messages are translated during validation, so that they follow a change of language.

function rejectValue(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

/** Trimmed text of `min` to `max` code points. With the default `min` of 0 it may be empty. */
export function createTextSchema({ min = 0, max }: { min?: number; max: number }) {
  return z.string().transform((text, context) => {
    const length = countCharacters(text);
    if (length === 0 && min === 1)
      return rejectValue(context, i18n.t('common:validation.required'));
    if (length < min) return rejectValue(context, i18n.t('common:validation.tooShort', { min }));
    if (length > max) return rejectValue(context, i18n.t('common:validation.tooLong', { max }));
    return trimText(text);
  });
}

export const mobilePhoneSchema = z
  .string()
  .transform(
    (text, context) =>
      parseMobilePhone(text) ?? rejectValue(context, i18n.t('common:validation.mobilePhone')),
  );

/** A mobile or landline number. */
export const contactPhoneSchema = z
  .string()
  .transform(
    (text, context) =>
      parseContactPhone(text) ?? rejectValue(context, i18n.t('common:validation.contactPhone')),
  );

function convertPrice(text: string, context: z.RefinementCtx): number {
  const price = parsePrice(text);
  if (price.error === undefined) return price.fen;
  return rejectValue(
    context,
    i18n.t(`common:validation.price.${price.error}`, { max: formatMoney(MAX_FEN) }),
  );
}

/** Outputs fen. */
export const priceSchema = z.string().transform(convertPrice);

/** Outputs fen, or undefined for an empty field. */
export const optionalPriceSchema = z
  .string()
  .transform((text, context) => (trimText(text) === '' ? undefined : convertPrice(text, context)));
