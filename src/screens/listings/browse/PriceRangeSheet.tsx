import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { FieldLayout } from '@/components/form/FieldLayout';
import { PriceField } from '@/components/form/TextField';
import { Sheet } from '@/components/overlay/Sheet';
import { Button } from '@/components/ui/Button';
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

function getFilterUnits(
  category: ListingCategory | undefined,
  { propertyDeal }: ListingFilters,
): readonly PriceUnit[] {
  if (!category) return ALL_PRICE_UNITS;
  return propertyDeal ? getPriceUnits(category, propertyDeal) : CATEGORIES[category].priceUnits;
}

type PriceRangeSheetProps = {
  visible: boolean;
  onClose: () => void;
  category?: ListingCategory;
  filters: ListingFilters;
  onApply: (change: ListingFilters) => void;
};

/** A price range within one unit, because prices in different units do not compare. */
export function PriceRangeSheet({
  visible,
  onClose,
  category,
  filters,
  onApply,
}: PriceRangeSheetProps) {
  const { t } = useTranslation(['listings', 'common']);
  const units = getFilterUnits(category, filters);
  const appliedValues = {
    priceUnit: filters.priceUnit ?? units[0] ?? 'total',
    minPriceFen: formatPriceInput(filters.minPriceFen),
    maxPriceFen: formatPriceInput(filters.maxPriceFen),
  };
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(priceRangeSchema),
    values: appliedValues,
  });
  const unitOptions = units.map((value) => ({ value, label: t(`common:price.unit.${value}`) }));

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onClosed={() => reset(appliedValues)}
      title={formatPriceLabel(category)}
      footer={
        <View style={styles.row}>
          <Button
            variant="secondary"
            label={t('filter.reset')}
            onPress={() => onApply(NO_PRICE_FILTER)}
            style={styles.column}
          />
          <Button
            label={t('filter.apply')}
            onPress={handleSubmit((range) => onApply(range))}
            style={styles.wideColumn}
          />
        </View>
      }
    >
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
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  wideColumn: { flex: 2 },
});
