import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { HeroScreen } from '@/components/layout/HeroScreen';
import { ImageGallery } from '@/components/media/ImageGallery';
import { StoreImage } from '@/components/store/StoreImage';
import { CATEGORIES } from '@/constants/categories';
import type { Listing } from '@/lib/api/listings';

import { DetailActions } from './DetailActions';
import { formatListingKind } from '../components/listingLabels';

// Fractions of the window's height, so that the title stays in view on a short screen.
const GALLERY_HEIGHT_RATIO = 0.36;
const STOREFRONT_HEIGHT_RATIO = 0.25;

type DetailLayoutProps = {
  listing: Listing;
  onRefresh: () => Promise<unknown>;
  footer: ReactNode;
  children: ReactNode;
};

/** Starts with the storefront of an industry entry, or with the gallery of a listing that has images. */
export function DetailLayout({ listing, ...screenProps }: DetailLayoutProps) {
  const { title, imageUrls } = listing;
  const { isIndustry } = CATEGORIES[listing.category];
  const windowHeight = useWindowDimensions().height;
  const heightRatio = isIndustry ? STOREFRONT_HEIGHT_RATIO : GALLERY_HEIGHT_RATIO;
  const hasHero = isIndustry || imageUrls.length > 0;

  function renderHero(height: number) {
    return isIndustry ? (
      <StoreImage wide url={imageUrls[0]} name={title} size={height} />
    ) : (
      <ImageGallery urls={imageUrls} height={height} />
    );
  }

  return (
    <HeroScreen
      {...screenProps}
      title={hasHero ? title : formatListingKind(listing)}
      heroHeight={Math.round(windowHeight * heightRatio)}
      renderHero={hasHero ? renderHero : undefined}
      renderActions={(variant) => <DetailActions listing={listing} variant={variant} />}
    />
  );
}
