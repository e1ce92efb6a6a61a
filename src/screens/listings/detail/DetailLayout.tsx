import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '@/components/layout/BottomBar';
import { OfflineBanner } from '@/components/layout/OfflineBanner';
import { Screen } from '@/components/layout/Screen';
import { BackButton, ScreenHeader } from '@/components/layout/ScreenHeader';
import { ImageGallery } from '@/components/media/ImageGallery';
import { PullToRefresh } from '@/components/query/PullToRefresh';
import { StoreImage } from '@/components/store/StoreImage';
import { CATEGORIES } from '@/constants/categories';
import { spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import type { Listing } from '@/lib/api/listings';

import { formatListingKind } from '../components/listingLabels';
import { DetailActions } from './DetailActions';

const HEADER_HEIGHT = 52;
const GALLERY_HEIGHT = 300;
const STOREFRONT_HEIGHT = 210;

type DetailLayoutProps = {
  listing: Listing;
  onRefresh: () => Promise<unknown>;
  footer: ReactNode;
  children: ReactNode;
};

/** A listing with an image starts with it, under the status bar. Any other has the standard header. */
export function DetailLayout(props: DetailLayoutProps) {
  const styles = useStyles();
  const { listing, onRefresh, footer, children } = props;
  if (CATEGORIES[listing.category].isIndustry || listing.imageUrls.length > 0)
    return <HeroLayout {...props} />;
  return (
    <Screen
      title={formatListingKind(listing)}
      headerRight={<DetailActions listing={listing} variant="plain" />}
      footer={footer}
    >
      <ScrollView
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

function HeroLayout({ listing, onRefresh, footer, children }: DetailLayoutProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isPastHero, setIsPastHero] = useState(false);
  const { isIndustry } = CATEGORIES[listing.category];
  const heroHeight = insets.top + (isIndustry ? STOREFRONT_HEIGHT : GALLERY_HEIGHT);
  const collapseOffset = heroHeight - insets.top - HEADER_HEIGHT;

  return (
    <View style={styles.screen}>
      <View style={[styles.header, isPastHero && styles.solidHeader, { paddingTop: insets.top }]}>
        {isPastHero ? (
          <ScreenHeader
            title={listing.title}
            right={<DetailActions listing={listing} variant="plain" />}
          />
        ) : (
          <>
            {isFocused && <StatusBar style="light" />}
            <LinearGradient
              colors={[colors.backdrop, colors.transparent]}
              style={[styles.statusBarScrim, { height: insets.top * 1.6 }]}
            />
            <View style={styles.overlayButtons}>
              <BackButton variant="overlay" />
              <DetailActions listing={listing} variant="overlay" />
            </View>
          </>
        )}
      </View>
      <ScrollView
        refreshControl={<PullToRefresh onRefresh={onRefresh} progressViewOffset={insets.top} />}
        onScroll={({ nativeEvent }) => setIsPastHero(nativeEvent.contentOffset.y > collapseOffset)}
        scrollEventThrottle={32}
      >
        {isIndustry ? (
          <StoreImage wide url={listing.imageUrls[0]} name={listing.title} size={heroHeight} />
        ) : (
          <ImageGallery urls={listing.imageUrls} height={heroHeight} />
        )}
        <View style={styles.banner}>
          <OfflineBanner />
        </View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
      <BottomBar>{footer}</BottomBar>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  solidHeader: {
    backgroundColor: colors.background,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    pointerEvents: 'auto',
  },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  overlayButtons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: HEADER_HEIGHT,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  banner: { paddingTop: spacing.md },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
}));
