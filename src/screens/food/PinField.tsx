import type { FieldValues } from 'react-hook-form';

import { useFormField, type FormFieldProps } from '@/components/form/useFormField';
import { LocationField } from '@/components/map/LocationField';
import type { Coordinates } from '@/lib/geo/coordinates';

type Pin = Coordinates | null;

type PinFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output, Pin> & {
  required?: boolean;
};

/** A LocationField bound to a form value that `pinSchema` describes. */
export function PinField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: PinFieldProps<Values, Output>) {
  const { value, onChange, error, containerRef } = useFormField<Values, Output, Pin>(control, name);
  return (
    <LocationField
      {...props}
      value={value}
      onChange={onChange}
      error={error}
      containerRef={containerRef}
    />
  );
}
