import type { FieldValues } from 'react-hook-form';

import { TextInputField, type TextInputFieldProps } from './TextInputField';
import { useFormField, type FormFieldProps } from './useFormField';

type TextFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output, string> &
  Omit<
    TextInputFieldProps,
    'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'error' | 'containerRef' | 'inputRef'
  >;

/** Holds text exactly as typed. The form's schema trims and converts it on submit. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: TextFieldProps<Values, Output>) {
  const { onChange, ...field } = useFormField<Values, Output, string>(control, name);
  return <TextInputField {...props} {...field} onChangeText={onChange} />;
}

/** For `priceSchema` and `optionalPriceSchema`. */
export function PriceField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return <TextField prefix="¥" keyboardType="decimal-pad" autoCorrect={false} {...props} />;
}

/** For `mobilePhoneSchema` and `contactPhoneSchema`. */
export function PhoneField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return <TextField keyboardType="phone-pad" autoComplete="tel" autoCorrect={false} {...props} />;
}
