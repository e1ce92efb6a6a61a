import type { ReactNode } from 'react';

import { HeroScreen } from '@/components/layout/HeroScreen';
import { ImageGallery } from '@/components/media/ImageGallery';
import { StoreImage } from '@/components/store/StoreImage';
import { CATEGORIES } from '@/constants/categories';
import type { Listing } from '@/lib/api/listings';

import { DetailActions } from './DetailActions';
import { formatListingKind } from '../components/listingLabels';

const GALLERY_HEIGHT = 300;
const STOREFRONT_HEIGHT = 210;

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
      heroHeight={isIndustry ? STOREFRONT_HEIGHT : GALLERY_HEIGHT}
      renderHero={hasHero ? renderHero : undefined}
      renderActions={(variant) => <DetailActions listing={listing} variant={variant} />}
    />
  );
}
