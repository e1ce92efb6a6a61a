import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Price } from '@/components/ui/Price';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { ProductSummary } from '@/lib/api/products';

import { ProductCover } from './ProductCover';

const COVER_HEIGHT = 148;

export const ProductCard = memo(function ProductCard({ product }: { product: ProductSummary }) {
  const navigation = useNavigation();
  const openProduct = () =>
    navigation.dispatch(StackActions.push('ProductDetail', { productId: product.id }));
  return (
    <Card padded={false} onPress={openProduct} style={styles.card}>
      <ProductCover url={product.coverUrl} size={88} style={styles.cover} />
      <View style={styles.body}>
        <Text variant="secondary" weight="semibold" numberOfLines={2} style={styles.name}>
          {product.name}
        </Text>
        <Price size="small" fen={product.priceMinFen} maxFen={product.priceMaxFen} />
      </View>
    </Card>
  );
});

export function ProductCardSkeleton() {
  return (
    <Card padded={false}>
      <Skeleton height={COVER_HEIGHT} borderRadius={0} />
      <View style={[styles.body, styles.skeletonBody]}>
        <Skeleton width="84%" />
        <Skeleton width="52%" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  cover: { width: '100%', height: COVER_HEIGHT },
  body: { flexGrow: 1, gap: 2, paddingHorizontal: spacing.md, paddingVertical: 10 },
  name: { flexGrow: 1 },
  skeletonBody: { gap: spacing.sm, paddingVertical: 13 },
});
