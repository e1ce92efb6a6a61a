import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { ListingCategory } from '@/constants/categories';
import type { ListingFilters } from '@/lib/api/listings';
import { formatPriceInput } from '@/lib/money';
import { i18n } from '@/locales/i18n';

import { PriceRangeSheet } from './PriceRangeSheet';
import { formatPriceLabel } from '../components/listingLabels';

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

type PriceFilterProps = {
  category?: ListingCategory;
  filters: ListingFilters;
  onChange: (change: ListingFilters) => void;
};

export function PriceFilter({ category, filters, onChange }: PriceFilterProps) {
  const [isOpen, setIsOpen] = useState(false);
  const rangeLabel = formatPriceRange(filters);

  function applyChange(change: ListingFilters) {
    setIsOpen(false);
    onChange(change);
  }

  return (
    <>
      <Chip
        label={rangeLabel ?? formatPriceLabel(category)}
        selected={rangeLabel !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <PriceRangeSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        category={category}
        filters={filters}
        onApply={applyChange}
      />
    </>
  );
}
