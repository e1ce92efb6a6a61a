import { StyleSheet, View } from 'react-native';

import { ImageGrid } from '@/components/media/ImageGrid';
import { StoreImage } from '@/components/store/StoreImage';
import { Price } from '@/components/ui/Price';
import { CATEGORIES } from '@/constants/categories';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/client';

import { FlaggedText } from './FlaggedText';
import { SnapshotContact } from './SnapshotContact';
import { ZoomableAvatar } from './ZoomableAvatar';

const LEADING_IMAGE_SIZE = 56;

type SnapshotViewProps = {
  targetType: Schemas['ModerationTargetType'];
  content: Schemas['ContentSnapshot'];
  flaggedPassages?: readonly string[];
  /** Shortens the text, for lists in which nothing is being approved. */
  textLineLimit?: number;
};

export function isIndustryEntry({ category }: Schemas['ContentSnapshot']): boolean {
  return category !== undefined && CATEGORIES[category].isIndustry === true;
}

/** Shows every field that a target publishes. */
export function SnapshotView({
  targetType,
  content,
  flaggedPassages = [],
  textLineLimit,
}: SnapshotViewProps) {
  const { title, text, imageUrls } = content;
  const isPerson = targetType === 'profile' || targetType === 'user';
  const isStorefront = targetType === 'store' || isIndustryEntry(content);
  const hasPrice = targetType === 'listing' || targetType === 'product';
  const hasImageGrid = !isPerson && targetType !== 'store';

  return (
    <>
      {title ? (
        <View style={styles.heading}>
          {isPerson && <ZoomableAvatar name={title} url={imageUrls[0]} />}
          {isStorefront && <StoreImage name={title} url={imageUrls[0]} size={LEADING_IMAGE_SIZE} />}
          <View style={styles.titles}>
            <FlaggedText
              variant="cardTitle"
              weight="bold"
              text={title}
              passages={flaggedPassages}
            />
            {hasPrice && (
              <Price fen={content.priceFen} maxFen={content.priceMaxFen} unit={content.priceUnit} />
            )}
          </View>
        </View>
      ) : null}
      {text ? (
        <FlaggedText
          variant={title ? 'secondary' : 'body'}
          numberOfLines={textLineLimit}
          text={text}
          passages={flaggedPassages}
        />
      ) : null}
      {hasImageGrid && <ImageGrid urls={imageUrls} columnCount={3} />}
      <SnapshotContact content={content} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
});
