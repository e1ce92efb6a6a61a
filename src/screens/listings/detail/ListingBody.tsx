import { StyleSheet, View } from 'react-native';

import { MapPreview } from '@/components/map/MapPreview';
import { Price } from '@/components/ui/Price';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Listing } from '@/lib/api/listings';
import { joinDetails } from '@/lib/text';
import { formatRelativeTime } from '@/lib/time';

import { TradeReminder } from './TradeReminder';
import { formatListingKind } from '../components/listingLabels';

export function ListingBody({ listing }: { listing: Listing }) {
  const isRange = listing.priceMaxFen !== undefined;
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.priceRow}>
          <Price
            size={isRange ? 'medium' : 'large'}
            fen={listing.priceFen}
            maxFen={listing.priceMaxFen}
            unit={listing.priceUnit}
            style={styles.price}
          />
          {listing.imageUrls.length > 0 && <Tag tone="accent" label={formatListingKind(listing)} />}
        </View>
        <Text role="heading" variant="section" selectable>
          {listing.title}
        </Text>
        <Text variant="secondary" color="textMuted">
          {joinDetails(
            listing.areaName,
            formatRelativeTime(listing.publishedAt ?? listing.submittedAt),
          )}
        </Text>
      </View>
      <Text selectable>{listing.description}</Text>
      <TradeReminder listing={listing} />
      <ListingLocation listing={listing} />
    </>
  );
}

export function ListingLocation({ listing: { lat, lng, title, areaName } }: { listing: Listing }) {
  if (lat === undefined || lng === undefined) return null;
  return <MapPreview coordinates={{ lat, lng }} title={title} address={areaName} />;
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  priceRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  price: { flex: 1 },
});
