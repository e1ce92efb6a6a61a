import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldLayout } from '@/components/form/FieldLayout';
import { useFormField } from '@/components/form/useFormField';
import { useDeleteImageFiles } from '@/components/media/useDraftImages';
import { confirmAction } from '@/components/overlay/confirmAction';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import {
  CATEGORIES,
  LISTING_CATEGORIES,
  PROPERTY_DEALS,
  type ListingCategory,
} from '@/constants/categories';
import type { Schemas } from '@/lib/api/client';
import type { ListingInput } from '@/lib/api/listings';
import { getPriceUnits, type ListingFormValues } from '@/lib/listingForm';

import type { ListingFormMethods } from './editorTypes';
import { formatListingKind } from '../components/listingLabels';

/** The category and, for property, rent or sale. Changing either adjusts the fields that depend on it. */
export function CategoryFields({ form }: { form: ListingFormMethods }) {
  const { t } = useTranslation(['listings', 'common']);
  const { control, getValues, setValue } = form;
  const {
    value: category,
    onChange,
    error,
    containerRef,
  } = useFormField<ListingFormValues, ListingInput, ListingCategory>(control, 'category');
  const propertyDeal = useWatch({ control, name: 'propertyDeal' });
  const deleteImageFiles = useDeleteImageFiles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, hue, isProperty } = CATEGORIES[category];

  function adjustPriceUnit(units: Schemas['PriceUnit'][]) {
    const keepsUnit = getValues('price') !== '' && units.includes(getValues('priceUnit'));
    if (!keepsUnit) setValue('priceUnit', units[0] ?? 'total');
  }

  async function changeCategory(nextCategory: ListingCategory) {
    if (nextCategory === category) return;
    const { allowsImages, hasPriceRange } = CATEGORIES[nextCategory];
    if (!allowsImages && getValues('images').length > 0) {
      const isConfirmed = await confirmAction({
        title: t('editor.dropPhotosTitle'),
        message: t('editor.dropPhotosMessage', { category: t(`common:category.${nextCategory}`) }),
        confirmLabel: t('editor.dropPhotosConfirm'),
        destructive: true,
      });
      if (!isConfirmed) return;
      deleteImageFiles(getValues('images'));
      setValue('images', []);
    }
    if (!hasPriceRange) setValue('priceMax', '');
    adjustPriceUnit(getPriceUnits(nextCategory, propertyDeal));
    onChange(nextCategory);
  }

  function changeDeal(nextDeal: Schemas['PropertyDeal']) {
    setValue('propertyDeal', nextDeal);
    adjustPriceUnit(getPriceUnits(category, nextDeal));
  }

  return (
    <>
      <FieldLayout ref={containerRef} error={error}>
        <Card padded={false}>
          <ListRow
            leading={<IconTile icon={icon} hue={hue} size={32} />}
            title={t(`common:category.${category}`)}
            value={t('editor.changeCategory')}
            onPress={() => setIsSheetOpen(true)}
          />
        </Card>
      </FieldLayout>
      {isProperty && (
        <SegmentedControl
          options={PROPERTY_DEALS.map((value) => ({
            value,
            label: formatListingKind({ category, propertyDeal: value }),
          }))}
          value={propertyDeal}
          onChange={changeDeal}
        />
      )}
      <OptionSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('editor.category')}
        options={LISTING_CATEGORIES.map((value) => ({
          value,
          label: t(`common:category.${value}`),
          icon: CATEGORIES[value].icon,
        }))}
        selectedValue={category}
        onSelect={changeCategory}
      />
    </>
  );
}
