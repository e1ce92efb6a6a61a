import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionSheet, type SheetOption } from '@/components/overlay/OptionSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipRow';
import {
  CATEGORIES,
  LISTING_CATEGORIES,
  PROPERTY_DEALS,
  type ListingCategory,
} from '@/constants/categories';
import { spacing } from '@/constants/theme';
import { useConfig } from '@/lib/api/config';
import type { ListingFilters } from '@/lib/api/listings';
import { getPriceUnits } from '@/lib/listingForm';

import { PriceFilter } from './PriceFilter';
import { NO_PRICE_FILTER } from './PriceRangeSheet';
import { formatListingKind } from '../components/listingLabels';

const AGE_OPTIONS_DAYS = [1, 3, 7, 30];

export function hasActiveFilter(filters: ListingFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

/** Drops a price range that the deal cannot match, such as a monthly rent for a sale. */
function applyDealFilter(
  filters: ListingFilters,
  category: ListingCategory,
  propertyDeal: ListingFilters['propertyDeal'],
): ListingFilters {
  const { priceUnit } = filters;
  const hasConflict =
    propertyDeal && priceUnit && !getPriceUnits(category, propertyDeal).includes(priceUnit);
  return { ...filters, ...(hasConflict && NO_PRICE_FILTER), propertyDeal };
}

type FilterBarProps = {
  fixedCategory?: ListingCategory;
  filters: ListingFilters;
  onChange: (filters: ListingFilters) => void;
};

/** One chip per filter. Each shows its current value and opens a sheet; the first chip clears them all. */
export function FilterBar({ fixedCategory, filters, onChange }: FilterBarProps) {
  const { t } = useTranslation(['listings', 'common']);
  const areas = useConfig().data?.town.areas ?? [];
  const category = fixedCategory ?? filters.category;
  const updateFilters = (change: ListingFilters) => onChange({ ...filters, ...change });

  return (
    <View style={styles.bar}>
      <ChipScroller>
        <Chip
          label={t('filter.latest')}
          selected={!hasActiveFilter(filters)}
          onPress={() => onChange({})}
        />
        {!fixedCategory && (
          <OptionFilter
            title={t('filter.category')}
            options={LISTING_CATEGORIES.map((value) => ({
              value,
              label: t(`common:category.${value}`),
              icon: CATEGORIES[value].icon,
            }))}
            value={filters.category}
            // The price and deal filters depend on the category, so they are dropped.
            onChange={(value) =>
              onChange({
                category: value,
                areaName: filters.areaName,
                maxAgeDays: filters.maxAgeDays,
              })
            }
          />
        )}
        {category && CATEGORIES[category].isProperty && (
          <OptionFilter
            title={t('filter.deal')}
            options={PROPERTY_DEALS.map((value) => ({
              value,
              label: formatListingKind({ category, propertyDeal: value }),
            }))}
            value={filters.propertyDeal}
            onChange={(propertyDeal) => onChange(applyDealFilter(filters, category, propertyDeal))}
          />
        )}
        <PriceFilter category={category} filters={filters} onChange={updateFilters} />
        {areas.length > 0 && (
          <OptionFilter
            title={t('filter.area')}
            options={areas.map((value) => ({ value, label: value }))}
            value={filters.areaName}
            onChange={(areaName) => updateFilters({ areaName })}
          />
        )}
        <OptionFilter
          title={t('filter.age')}
          options={AGE_OPTIONS_DAYS.map((value) => ({
            value,
            label: t('filter.withinDays', { count: value }),
          }))}
          value={filters.maxAgeDays}
          onChange={(maxAgeDays) => updateFilters({ maxAgeDays })}
        />
      </ChipScroller>
    </View>
  );
}

type OptionFilterProps<Value> = {
  title: string;
  options: SheetOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

function OptionFilter<Value>({ title, options, value, onChange }: OptionFilterProps<Value>) {
  const { t } = useTranslation('listings');
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? title}
        selected={selectedOption !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | undefined>
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={[{ value: undefined, label: t('filter.any') }, ...options]}
        selectedValue={value}
        onSelect={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: spacing.xs } });
