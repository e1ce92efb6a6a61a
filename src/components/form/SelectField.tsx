import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from '@/components/overlay/OptionSheet';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

import { FieldLayout } from './FieldLayout';
import { useFormField, type FormFieldProps } from './useFormField';

type SelectFieldProps<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output,
  string
> & {
  options: readonly SheetOption<string>[];
  icon?: IconName;
  /** Adds a "Not set" option, whose value is the empty string. */
  optional?: boolean;
};

/** A row that shows the chosen option and opens a sheet to change it. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  icon,
  optional,
}: SelectFieldProps<Values, Output>) {
  const { t } = useTranslation('common');
  const { value, onChange, error, containerRef } = useFormField<Values, Output, string>(
    control,
    name,
  );
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldLayout ref={containerRef} error={error}>
      <Card padded={false}>
        <ListRow
          title={optional ? t('form.optionalLabel', { label }) : label}
          icon={icon}
          value={options.find((option) => option.value === value)?.label ?? t('form.select')}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      <OptionSheet<string>
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={optional ? [{ value: '', label: t('form.none') }, ...options] : options}
        selectedValue={value}
        onSelect={onChange}
      />
    </FieldLayout>
  );
}
