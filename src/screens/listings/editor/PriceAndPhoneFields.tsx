import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhoneField, PriceField } from '@/components/form/TextField';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CATEGORIES, type ListingCategory } from '@/constants/categories';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { getPriceUnits } from '@/lib/listingForm';

import type { ListingFormMethods } from './editorTypes';
import { formatPriceLabel } from '../components/listingLabels';

type PriceFieldsProps = { form: ListingFormMethods; category: ListingCategory };

export function PriceAndPhoneFields({ form, category }: PriceFieldsProps) {
  const { t } = useTranslation(['listings', 'common']);
  const { control } = form;
  const isNarrow = useIsNarrow();
  const [hadUpperPrice] = useState(() => form.getValues('priceMax') !== '');
  return (
    <View style={styles.fields}>
      <PriceField
        control={control}
        name="price"
        label={formatPriceLabel(category)}
        placeholder={t('common:price.negotiable')}
        accessory={<PriceUnitPicker form={form} category={category} />}
        optional
        style={styles.priceField}
      />
      {(CATEGORIES[category].hasPriceRange || hadUpperPrice) && (
        <PriceField
          control={control}
          name="priceMax"
          label={t('editor.priceMax')}
          optional
          style={styles.field}
        />
      )}
      <PhoneField
        control={control}
        name="contactPhone"
        label={t('editor.contactPhone')}
        style={isNarrow ? styles.fullWidthField : styles.field}
      />
    </View>
  );
}

function PriceUnitPicker({ form, category }: PriceFieldsProps) {
  const { t } = useTranslation(['listings', 'common']);
  const [priceUnit, propertyDeal] = useWatch({
    control: form.control,
    name: ['priceUnit', 'propertyDeal'],
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unitName = t(`common:price.unit.${priceUnit}`);

  return (
    <>
      <Touchable
        aria-label={t('editor.priceUnitValue', { unit: unitName })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.unit}
      >
        <Text variant="secondary" color="textMuted">
          {priceUnit === 'total' ? unitName : t(`common:price.unitSuffix.${priceUnit}`)}
        </Text>
        <Icon name="chevron-down" size={14} color="textMuted" />
      </Touchable>
      <OptionSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('editor.priceUnit')}
        options={getPriceUnits(category, propertyDeal).map((value) => ({
          value,
          label: t(`common:price.unit.${value}`),
        }))}
        selectedValue={priceUnit}
        onSelect={(unit) => form.setValue('priceUnit', unit)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: spacing.lg },
  priceField: { flexGrow: 1, flexBasis: 184 },
  field: { flexGrow: 1, flexBasis: 150 },
  fullWidthField: { width: '100%' },
  unit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: 10,
  },
});
