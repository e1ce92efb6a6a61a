import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { RemoteImage } from '@/components/media/RemoteImage';
import { radius } from '@/constants/theme';

import { StorefrontArtwork, type Framing } from './StorefrontArtwork';

/** Above this size a thumbnail is visibly soft. */
const MAX_THUMBNAIL_SIZE = 200;
/** Below this size the artwork's scenery would be noise. */
const MIN_DETAILED_SIZE = 64;

function getFraming(size: number): Framing {
  if (size < MIN_DETAILED_SIZE) return 'closeUp';
  return size > MAX_THUMBNAIL_SIZE ? 'panorama' : 'standard';
}

type StoreImageProps = {
  url: string | null | undefined;
  /** The store's name, for the accessibility label. */
  name: string;
  /** The height in points, and the width unless `wide` is set. */
  size: number;
  /** Fills the parent's width with square corners, for a header or the top of a card. */
  wide?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The image of a food store or an industry storefront, or the uniform placeholder in its place. */
export function StoreImage({ url, name, size, wide = false, style }: StoreImageProps) {
  const { t } = useTranslation('media');
  const frame: ViewStyle = wide
    ? { width: '100%', height: size }
    : {
        width: size,
        height: size,
        borderRadius: size < MIN_DETAILED_SIZE ? radius.tag : radius.card,
      };
  return (
    <RemoteImage
      url={url}
      size={size > MAX_THUMBNAIL_SIZE ? 'full' : 'thumbnail'}
      label={t('store.photo', { name })}
      fallback={<StorefrontArtwork framing={getFraming(size)} />}
      fallbackLabel={t('store.placeholder', { name })}
      style={[frame, style]}
      testID="store-image"
    />
  );
}
