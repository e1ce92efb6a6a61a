import { StyleSheet } from 'react-native';

import { POST_COVER_SIZE } from '@/components/content/PostSummary';
import { ProductCover } from '@/components/products/ProductCover';
import { radius } from '@/constants/theme';

export function ProductThumbnail({ url }: { url: string | undefined }) {
  return <ProductCover url={url} size={POST_COVER_SIZE} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: POST_COVER_SIZE, height: POST_COVER_SIZE, borderRadius: radius.card },
});
