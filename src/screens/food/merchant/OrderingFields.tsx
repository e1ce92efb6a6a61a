import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/form/SelectField';
import { SwitchField } from '@/components/form/SwitchField';
import { PriceField } from '@/components/form/TextField';

import { formatRadius } from '../storeFacts';
import type { StoreFormOutput, StoreFormValues } from './storeForm';

const RADIUS_PRESETS_METERS = [1000, 2000, 3000, 5000, 8000, 10_000, 20_000];

/** The modes and fees of a store. */
export function OrderingFields({
  control,
}: {
  control: Control<StoreFormValues, unknown, StoreFormOutput>;
}) {
  const { t } = useTranslation('food');
  const [pin, radiusMeters] = useWatch({ control, name: ['pin', 'deliveryRadiusMeters'] });
  const radiusChoices = new Set(
    radiusMeters ? [...RADIUS_PRESETS_METERS, Number(radiusMeters)] : RADIUS_PRESETS_METERS,
  );
  return (
    <>
      <SwitchField
        control={control}
        name="supportsDelivery"
        icon="bicycle-outline"
        label={t('settings.delivery')}
        description={t('settings.deliveryHint')}
      />
      <SwitchField
        control={control}
        name="supportsPickup"
        icon="walk-outline"
        label={t('settings.pickup')}
        description={t('settings.pickupHint')}
      />
      {pin && (
        <SelectField
          control={control}
          name="deliveryRadiusMeters"
          optional
          icon="locate-outline"
          label={t('store.radius')}
          options={[...radiusChoices].map((meters) => ({
            value: String(meters),
            label: formatRadius(meters, t),
          }))}
        />
      )}
      <PriceField
        control={control}
        name="minOrderFen"
        label={t('settings.minimum')}
        placeholder="0"
        hint={t('settings.minimumHint')}
      />
      <PriceField
        control={control}
        name="deliveryFeeFen"
        label={t('fees.delivery')}
        placeholder="0"
        hint={t('settings.deliveryFeeHint')}
      />
      <PriceField
        control={control}
        name="packagingFeeFen"
        label={t('fees.packaging')}
        placeholder="0"
        hint={t('settings.packagingHint')}
      />
    </>
  );
}
