import type { FieldValues } from 'react-hook-form';

import type { Choice } from '@/components/ui/ChipRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import { FieldLayout } from './FieldLayout';
import { useFormField, type FormFieldProps } from './useFormField';

type SegmentedFieldProps<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output,
  string
> & {
  options: readonly Choice<string>[];
};

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: SegmentedFieldProps<Values, Output>) {
  const { value, onChange, error, containerRef } = useFormField<Values, Output, string>(
    control,
    name,
  );
  return (
    <FieldLayout ref={containerRef} label={label} error={error}>
      <SegmentedControl<string> options={options} value={value} onChange={onChange} />
    </FieldLayout>
  );
}
