import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { FieldLayout } from '@/components/form/FieldLayout';
import { PriceField } from '@/components/form/TextField';
import { Sheet } from '@/components/overlay/Sheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { PriceUnit } from '@/components/ui/Price';
import { Text } from '@/components/ui/Text';
import { CATEGORIES, type ListingCategory } from '@/constants/categories';
import { spacing } from '@/constants/theme';
import type { ListingFilters } from '@/lib/api/listings';
import { optionalPriceSchema } from '@/lib/fieldSchemas';
import { getPriceUnits } from '@/lib/listingForm';
import { formatPriceInput } from '@/lib/money';
import { i18n } from '@/locales/i18n';

import { formatPriceLabel } from '../components/listingLabels';

const ALL_PRICE_UNITS: PriceUnit[] = ['total', 'month', 'day', 'hour', 'piece', 'year'];
export const NO_PRICE_FILTER = {
  priceUnit: undefined,
  minPriceFen: undefined,
  maxPriceFen: undefined,
};

const priceRangeSchema = z
  .object({
    priceUnit: z.enum(ALL_PRICE_UNITS),
    minPriceFen: optionalPriceSchema,
    maxPriceFen: optionalPriceSchema,
  })
  .refine(({ minPriceFen = 0, maxPriceFen = Infinity }) => minPriceFen <= maxPriceFen, {
    path: ['maxPriceFen'],
    error: () => i18n.t('listings:price.rangeReversed'),
  });

function formatPriceRange({
  priceUnit,
  minPriceFen,
  maxPriceFen,
}: ListingFilters): string | undefined {
  if (!priceUnit) return undefined;
  const suffix = priceUnit === 'total' ? '' : i18n.t(`common:price.unitSuffix.${priceUnit}`);
  const min = formatPriceInput(minPriceFen);
  const max = formatPriceInput(maxPriceFen);
  if (min && max) return `¥${min}–${max}${suffix}`;
  if (min) return i18n.t('listings:filter.atLeast', { min: `¥${min}${suffix}` });
  if (max) return i18n.t('listings:filter.atMost', { max: `¥${max}${suffix}` });
  return i18n.t(`common:price.unit.${priceUnit}`);
}

function getFilterUnits(
  category: ListingCategory | undefined,
  { propertyDeal }: ListingFilters,
): readonly PriceUnit[] {
  if (!category) return ALL_PRICE_UNITS;
  return propertyDeal ? getPriceUnits(category, propertyDeal) : CATEGORIES[category].priceUnits;
}

type PriceFilterProps = {
  category?: ListingCategory;
  filters: ListingFilters;
  onChange: (change: ListingFilters) => void;
};

/** A price range within one unit, because prices in different units do not compare. */
export function PriceFilter({ category, filters, onChange }: PriceFilterProps) {
  const [isOpen, setIsOpen] = useState(false);
  const title = formatPriceLabel(category);
  const rangeLabel = formatPriceRange(filters);

  function applyChange(change: ListingFilters) {
    setIsOpen(false);
    onChange(change);
  }

  return (
    <>
      <Chip
        label={rangeLabel ?? title}
        selected={rangeLabel !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <PriceRangeForm category={category} filters={filters} onChange={applyChange} />
      </Sheet>
    </>
  );
}

function PriceRangeForm({ category, filters, onChange }: PriceFilterProps) {
  const { t } = useTranslation(['listings', 'common']);
  const units = getFilterUnits(category, filters);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(priceRangeSchema),
    defaultValues: {
      priceUnit: filters.priceUnit ?? units[0] ?? 'total',
      minPriceFen: formatPriceInput(filters.minPriceFen),
      maxPriceFen: formatPriceInput(filters.maxPriceFen),
    },
  });
  const unitOptions = units.map((value) => ({ value, label: t(`common:price.unit.${value}`) }));

  return (
    <>
      <FieldLayout label={t('filter.unit')}>
        <Controller
          control={control}
          name="priceUnit"
          render={({ field }) => (
            <ChipRow wrap options={unitOptions} value={field.value} onChange={field.onChange} />
          )}
        />
      </FieldLayout>
      <View style={styles.row}>
        <PriceField
          control={control}
          name="minPriceFen"
          label={t('filter.minimum')}
          placeholder={t('filter.any')}
          style={styles.column}
        />
        <PriceField
          control={control}
          name="maxPriceFen"
          label={t('filter.maximum')}
          placeholder={t('filter.any')}
          style={styles.column}
        />
      </View>
      <Text variant="caption" color="textMuted">
        {t('filter.priceHint')}
      </Text>
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t('filter.reset')}
          onPress={() => onChange(NO_PRICE_FILTER)}
          style={styles.column}
        />
        <Button
          label={t('filter.apply')}
          onPress={handleSubmit((range) => onChange(range))}
          style={styles.wideColumn}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  wideColumn: { flex: 2 },
});
