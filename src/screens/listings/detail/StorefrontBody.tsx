import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImageGrid } from '@/components/media/ImageGrid';
import { Sheet } from '@/components/overlay/Sheet';
import { ProductGrid } from '@/components/products/ProductGrid';
import { ViewDetailsLabel } from '@/components/store/ViewDetailsLabel';
import { Price } from '@/components/ui/Price';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import type { Listing } from '@/lib/api/listings';
import { joinDetails } from '@/lib/text';

import { ListingLocation } from './ListingBody';
import { StorefrontDetails } from './StorefrontDetails';
import { TradeReminder } from './TradeReminder';
import { formatListingKind } from '../components/listingLabels';

type StorefrontTab = 'intro' | 'products';

/** An industry entry: its name with the "view details" link, and the Intro and Products tabs. */
export function StorefrontBody({ listing }: { listing: Listing }) {
  const { t } = useTranslation('listings');
  const [tab, setTab] = useState<StorefrontTab>('intro');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <View style={styles.heading}>
        <View style={styles.nameRow}>
          <Text role="heading" variant="section" selectable style={styles.name}>
            {listing.title}
          </Text>
          <Touchable
            aria-label={t('viewDetails')}
            hitSlop={10}
            onPress={() => setIsSheetOpen(true)}
          >
            <ViewDetailsLabel />
          </Touchable>
        </View>
        {listing.priceFen !== undefined && (
          <Price fen={listing.priceFen} maxFen={listing.priceMaxFen} unit={listing.priceUnit} />
        )}
        <Text variant="secondary" color="textMuted">
          {joinDetails(formatListingKind(listing), listing.areaName)}
        </Text>
      </View>
      <SegmentedControl<StorefrontTab>
        options={[
          { value: 'intro', label: t('detail.intro') },
          { value: 'products', label: t('detail.products'), count: listing.productCount },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'intro' ? (
        <>
          <Text selectable>{listing.description}</Text>
          {/* The first image is the storefront, which the header shows. */}
          <ImageGrid urls={listing.imageUrls.slice(1)} />
          <ListingLocation listing={listing} />
        </>
      ) : (
        <ProductGrid listingId={listing.id} />
      )}
      <TradeReminder listing={listing} />
      <Sheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('detail.storefrontDetails')}
      >
        <StorefrontDetails listing={listing} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flexShrink: 1 },
});
