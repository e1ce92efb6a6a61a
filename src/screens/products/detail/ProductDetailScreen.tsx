import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailSkeleton } from '@/components/content/DetailSkeleton';
import { HeroScreen } from '@/components/layout/HeroScreen';
import { Screen } from '@/components/layout/Screen';
import { ImageGallery } from '@/components/media/ImageGallery';
import { ProductCover } from '@/components/products/ProductCover';
import { QueryFallback, RefreshErrorNotice } from '@/components/query/QueryFallback';
import { getUsableData } from '@/components/query/queryState';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { Notice } from '@/components/ui/Notice';
import { Price } from '@/components/ui/Price';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useProduct } from '@/lib/api/products';
import type { ScreenProps } from '@/navigation/types';
import { useSession } from '@/state/session';

import { ProductStatusNotice } from '../ProductStatusNotice';
import { OtherProducts } from './OtherProducts';
import { ProductAction } from './ProductAction';
import { StorefrontCard } from './StorefrontCard';

const GALLERY_HEIGHT = 320;
const PLACEHOLDER_HEIGHT = 180;

export function ProductDetailScreen({ route, navigation }: ScreenProps<'ProductDetail'>) {
  const { t } = useTranslation('products');
  const productQuery = useProduct(route.params.productId);
  const product = getUsableData(productQuery);
  const userId = useSession((session) => session.user?.id);

  if (!product) {
    return (
      <Screen title={t('detail.title')}>
        <QueryFallback
          query={productQuery}
          skeleton={<DetailSkeleton />}
          removedTitle={t('detail.removed')}
        />
      </Screen>
    );
  }

  const isOwner = userId === product.ownerId;
  const hasImages = product.imageUrls.length > 0;
  return (
    <HeroScreen
      title={product.name}
      heroHeight={hasImages ? GALLERY_HEIGHT : PLACEHOLDER_HEIGHT}
      renderHero={(height) =>
        hasImages ? (
          <ImageGallery urls={product.imageUrls} height={height} />
        ) : (
          <ProductCover url={undefined} size={128} style={{ height }} />
        )
      }
      renderActions={(variant) => (
        <SafetyMenu
          targetType="product"
          targetId={product.id}
          owner={product.owner}
          variant={variant}
          onHidden={navigation.goBack}
        />
      )}
      onRefresh={productQuery.refetch}
      footer={<ProductAction product={product} isOwner={isOwner} />}
    >
      <RefreshErrorNotice query={productQuery} />
      <ProductStatusNotice product={product} />
      <View style={styles.heading}>
        <Price size="large" fen={product.priceMinFen} maxFen={product.priceMaxFen} />
        <Text role="heading" variant="section" selectable>
          {product.name}
        </Text>
      </View>
      {product.description ? <Text selectable>{product.description}</Text> : null}
      <StorefrontCard entry={product.entry} />
      {!isOwner && <Notice icon="shield-checkmark" message={t('detail.reminder')} />}
      <OtherProducts product={product} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
