import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ViewDetailsLabel } from '@/components/store/ViewDetailsLabel';
import { Card } from '@/components/ui/Card';
import { Price } from '@/components/ui/Price';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { CATEGORIES } from '@/constants/categories';
import { spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { ListingSummary } from '@/lib/api/listings';
import { joinDetails } from '@/lib/text';
import { formatRelativeTime } from '@/lib/time';

import { ListingCover } from './ListingCover';
import { formatListingKind } from './listingLabels';
import { useOpenListing } from './useOpenListing';

const COVER_HEIGHT = 124;
const TITLE_LINE_COUNT = 2;
const TITLE_LINE_HEIGHT = 21;

type ListingCardProps = { listing: ListingSummary; showsKind?: boolean };

/** A listing in a two-column grid. */
export const ListingCard = memo(function ListingCard({
  listing,
  showsKind = true,
}: ListingCardProps) {
  // Subscribes the memoized card to language changes.
  useTranslation();
  const isNarrow = useIsNarrow();
  // Cards of one height keep the grid's rows from overlapping while their cells are measured.
  const titleHeight = TITLE_LINE_COUNT * TITLE_LINE_HEIGHT * useWindowDimensions().fontScale;
  const openListing = useOpenListing(listing.id);
  const { category, title, priceFen, priceMaxFen } = listing;
  return (
    <Card padded={false} onPress={openListing} style={styles.card}>
      <ListingCover
        wide
        size={COVER_HEIGHT}
        category={category}
        title={title}
        url={listing.coverUrl}
      />
      <View style={styles.body}>
        <View style={[styles.titleArea, { minHeight: titleHeight }]}>
          <Text weight="semibold" numberOfLines={TITLE_LINE_COUNT} style={styles.title}>
            {title}
          </Text>
        </View>
        {CATEGORIES[category].isIndustry && priceFen === undefined ? (
          <ViewDetailsLabel />
        ) : (
          <Price
            fen={priceFen}
            maxFen={priceMaxFen}
            unit={listing.priceUnit}
            size={isNarrow ? 'small' : 'regular'}
            shortensRange
          />
        )}
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {joinDetails(listing.areaName, formatRelativeTime(listing.publishedAt))}
        </Text>
      </View>
      {showsKind && <Tag tone="overlay" label={formatListingKind(listing)} style={styles.kind} />}
    </Card>
  );
});

export function ListingGridSkeleton() {
  return (
    <SkeletonGroup style={styles.skeletonGrid}>
      {Array.from({ length: 6 }, (_, index) => (
        <Card key={index} padded={false} style={styles.skeletonCard}>
          <Skeleton height={COVER_HEIGHT} borderRadius={0} />
          <View style={[styles.body, styles.skeletonBody]}>
            <Skeleton width="88%" />
            <Skeleton width="50%" height={16} />
            <Skeleton width="66%" height={10} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  body: { flexGrow: 1, gap: 2, paddingHorizontal: spacing.md, paddingVertical: 10 },
  titleArea: { flexGrow: 1 },
  title: { fontSize: 15, lineHeight: TITLE_LINE_HEIGHT },
  kind: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCard: { flexGrow: 1, flexBasis: '40%' },
  skeletonBody: { gap: 10, paddingVertical: 14 },
});
