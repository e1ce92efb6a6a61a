import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '@/components/form/TextField';
import type { FormFieldProps } from '@/components/form/useFormField';
import { i18n } from '@/locales/i18n';

function extractCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  const [code, ...otherCodes] = normalizedText.match(/\b\d{6}\b/g) ?? [];
  return code && otherCodes.length === 0 ? code : normalizedText.replace(/\s/g, '');
}

/** Outputs six ASCII digits. Accepts spaces, full-width digits and a pasted SMS. */
export const codeSchema = z
  .string()
  .transform(extractCode)
  .refine((code) => /^\d{6}$/.test(code), { error: () => i18n.t('account:code.invalid') });

type CodeFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output, string> & {
  hint?: string;
  autoFocus?: boolean;
};

export function CodeField<Values extends FieldValues, Output>(
  props: CodeFieldProps<Values, Output>,
) {
  const { t } = useTranslation('account');
  return (
    <TextField
      keyboardType="number-pad"
      autoComplete="sms-otp"
      textContentType="oneTimeCode"
      placeholder={t('code.placeholder')}
      {...props}
    />
  );
}
