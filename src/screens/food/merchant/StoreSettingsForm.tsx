import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorFooter } from '@/components/form/EditorFooter';
import { FieldLayout } from '@/components/form/FieldLayout';
import { FormScreen } from '@/components/form/FormScreen';
import { PhoneField, TextField } from '@/components/form/TextField';
import { SingleImageField } from '@/components/media/ImageUploadGrid';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useEditor } from '@/hooks/useEditor';
import { useSaveStore, type StoreDetail } from '@/lib/api/stores';

import { PinField } from '../PinField';
import { StoreSummary } from '../StoreSummary';
import { OrderingFields } from './OrderingFields';
import {
  getStoreFormValues,
  MAX_STORE_NAME_LENGTH,
  storeSchema,
  type StoreFormOutput,
  type StoreFormValues,
} from './storeForm';

export function StoreSettingsForm({ store }: { store: StoreDetail | undefined }) {
  const { t } = useTranslation(['food', 'common']);
  const saving = useSaveStore();
  const form = useForm({
    resolver: zodResolver(storeSchema),
    // `store` can come from the cache; a refetch updates the fields that are not yet edited.
    values: getStoreFormValues(store),
    resetOptions: { keepDirtyValues: true },
  });
  const editor = useEditor({
    form,
    save: (body, idempotencyKey) => saving.mutateAsync({ id: store?.id, body, idempotencyKey }),
    successMessage: store ? t('common:states.saved') : t('settings.created'),
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(store ? 'settings.title' : 'settings.createTitle')}
      offlineMessage={t('common:offline.writeDisabled')}
      footer={
        <EditorFooter
          label={store ? t('common:actions.save') : t('settings.create')}
          editor={editor}
        />
      }
    >
      {store?.takenDownAt ? <Notice tone="danger" message={t('store.takenDown')} /> : null}
      <StorePreview control={control} isOpen={store?.open ?? false} />
      <SingleImageField
        control={control}
        name="imageUrl"
        optional
        label={t('settings.image')}
        hint={t('settings.imageHint')}
      />
      <TextField
        control={control}
        name="name"
        label={t('settings.name')}
        characterLimit={MAX_STORE_NAME_LENGTH}
      />
      <TextField
        control={control}
        name="hoursText"
        label={t('store.hours')}
        placeholder={t('settings.hoursPlaceholder')}
        hint={t('settings.hoursHint')}
      />

      <SectionHeader size="small" title={t('settings.contactSection')} />
      <PhoneField control={control} name="phone" label={t('store.phone')} />
      <TextField
        control={control}
        name="addressText"
        label={t('store.address')}
        autoComplete="street-address"
      />
      <PinField control={control} name="pin" label={t('settings.location')} />

      <SectionHeader size="small" title={t('settings.orderingSection')} />
      <OrderingFields control={control} />
      <SingleImageField
        control={control}
        name="licenseImageUrl"
        optional
        label={t('store.license')}
        hint={t('settings.licenseHint')}
      />
    </FormScreen>
  );
}

type StorePreviewProps = {
  control: Control<StoreFormValues, unknown, StoreFormOutput>;
  isOpen: boolean;
};

function StorePreview({ control, isOpen }: StorePreviewProps) {
  const { t } = useTranslation('food');
  const [images, name, hoursText, supportsDelivery, supportsPickup] = useWatch({
    control,
    name: ['imageUrl', 'name', 'hoursText', 'supportsDelivery', 'supportsPickup'],
  });
  return (
    <FieldLayout label={t('settings.preview')}>
      <Card>
        <StoreSummary
          store={{
            name: name.trim() || t('settings.name'),
            imageUrl: images.at(0)?.url,
            open: isOpen,
            supportsDelivery,
            supportsPickup,
          }}
          detailLines={[hoursText.trim() || t('store.hours')]}
        />
      </Card>
    </FieldLayout>
  );
}
