import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocationField } from '@/components/map/LocationField';

import type { ListingFormMethods } from './editorTypes';

export function ListingLocationField({ form }: { form: ListingFormMethods }) {
  const { t } = useTranslation('listings');
  const { field, fieldState } = useController({ control: form.control, name: 'location' });
  return (
    <LocationField
      label={t('editor.location')}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
