import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ViewDetailsLabel } from '@/components/store/ViewDetailsLabel';
import { Card } from '@/components/ui/Card';
import { Price } from '@/components/ui/Price';
import { Text } from '@/components/ui/Text';
import { CATEGORIES } from '@/constants/categories';
import { spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { ListingSummary } from '@/lib/api/listings';
import { joinDetails } from '@/lib/text';
import { formatRelativeTime } from '@/lib/time';

import { HighlightedText } from './HighlightedText';
import { ListingCover } from './ListingCover';
import { formatListingKind } from './listingLabels';
import { useOpenListing } from './useOpenListing';

const NARROW_COVER_SIZE = 56;

type ListingRowProps = {
  listing: ListingSummary;
  /** Matches of this search query are highlighted. */
  query?: string;
  showsKind?: boolean;
  coverSize?: number;
};

/** A listing in a one-column list. */
export const ListingRow = memo(function ListingRow({
  listing,
  query,
  showsKind = true,
  coverSize = 84,
}: ListingRowProps) {
  // Subscribes the memoized row to language changes.
  useTranslation();
  const isNarrow = useIsNarrow();
  const openListing = useOpenListing(listing.id);
  const { category, title, priceFen } = listing;
  const { isIndustry } = CATEGORIES[category];
  return (
    <Card onPress={openListing} style={styles.row}>
      <ListingCover
        size={isNarrow ? NARROW_COVER_SIZE : coverSize}
        category={category}
        title={title}
        url={listing.coverUrl}
      />
      <View style={styles.body}>
        <View style={!isNarrow && styles.titleRow}>
          <HighlightedText
            text={title}
            query={query}
            weight="semibold"
            numberOfLines={2}
            style={styles.title}
          />
          {isIndustry && <ViewDetailsLabel />}
        </View>
        {!(isIndustry && priceFen === undefined) && (
          <Price
            fen={priceFen}
            maxFen={listing.priceMaxFen}
            unit={listing.priceUnit}
            size={isNarrow ? 'small' : 'regular'}
            shortensRange={isNarrow}
          />
        )}
        <HighlightedText
          text={listing.excerpt}
          query={query}
          variant="secondary"
          color="textMuted"
          numberOfLines={query || isIndustry ? 2 : 1}
        />
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {joinDetails(
            showsKind && formatListingKind(listing),
            listing.areaName,
            formatRelativeTime(listing.publishedAt),
          )}
        </Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  body: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
