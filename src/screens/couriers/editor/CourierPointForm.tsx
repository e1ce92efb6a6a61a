import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorFooter } from '@/components/form/EditorFooter';
import { FormScreen } from '@/components/form/FormScreen';
import { SegmentedField } from '@/components/form/SegmentedField';
import { PhoneField, TextField } from '@/components/form/TextField';
import { useFormField, type FormFieldProps } from '@/components/form/useFormField';
import { LocationField } from '@/components/map/LocationField';
import { useEditor } from '@/hooks/useEditor';
import { useSaveCourierPoint, type CourierPoint, type CourierPointInput } from '@/lib/api/couriers';
import type { Coordinates } from '@/lib/geo/coordinates';

import { COURIER_TYPES } from '../courierTypes';
import {
  courierFormSchema,
  getInitialValues,
  MAX_LENGTHS,
  type CourierFormValues,
} from './courierForm';

/** Edits `point`, or adds a new one. */
export function CourierPointForm({ point }: { point?: CourierPoint }) {
  const { t } = useTranslation(['couriers', 'common']);
  const saving = useSaveCourierPoint(point?.id);
  const form = useForm({
    resolver: zodResolver(courierFormSchema),
    defaultValues: getInitialValues(point),
  });
  const editor = useEditor({
    form,
    save: (input) => saving.mutateAsync(input),
    successMessage: t('common:states.saved'),
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(point ? 'editor.editTitle' : 'editor.addTitle')}
      offlineMessage={t('common:offline.writeDisabled')}
      footer={<EditorFooter label={t('common:actions.save')} editor={editor} />}
    >
      <SegmentedField
        control={control}
        name="type"
        label={t('fields.type')}
        options={COURIER_TYPES.map((type) => ({ value: type, label: t(`types.${type}`) }))}
      />
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('editor.namePlaceholder')}
        characterLimit={MAX_LENGTHS.name}
      />
      <TextField
        control={control}
        name="addressText"
        label={t('fields.addressText')}
        placeholder={t('editor.addressPlaceholder')}
        characterLimit={MAX_LENGTHS.addressText}
      />
      <PointLocationField control={control} name="location" label={t('fields.location')} />
      <TextField
        optional
        control={control}
        name="hoursText"
        label={t('fields.hoursText')}
        placeholder={t('editor.hoursPlaceholder')}
        characterLimit={MAX_LENGTHS.hoursText}
      />
      <PhoneField
        optional
        autoComplete="off"
        control={control}
        name="phone"
        label={t('fields.phone')}
        placeholder={t('editor.phonePlaceholder')}
      />
    </FormScreen>
  );
}

function PointLocationField({
  control,
  name,
  label,
}: FormFieldProps<CourierFormValues, CourierPointInput, Coordinates | null>) {
  const { value, onChange, error, containerRef } = useFormField<
    CourierFormValues,
    CourierPointInput,
    Coordinates | null
  >(control, name);
  return (
    <LocationField
      required
      label={label}
      value={value}
      onChange={onChange}
      error={error}
      containerRef={containerRef}
    />
  );
}
