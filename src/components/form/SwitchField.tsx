import type { FieldValues } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';

import { FieldLayout } from './FieldLayout';
import { useFormField, type FormFieldProps } from './useFormField';

type SwitchFieldProps<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output,
  boolean
> & {
  description?: string;
  icon?: IconName;
};

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  description,
  icon,
}: SwitchFieldProps<Values, Output>) {
  const { value, onChange, error, containerRef } = useFormField<Values, Output, boolean>(
    control,
    name,
  );
  return (
    <FieldLayout ref={containerRef} error={error}>
      <Card padded={false}>
        <ListRow
          title={label}
          subtitle={description}
          icon={icon}
          trailing={<Switch label={label} value={value} onValueChange={onChange} />}
        />
      </Card>
    </FieldLayout>
  );
}
