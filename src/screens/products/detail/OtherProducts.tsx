import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProductCard } from '@/components/products/ProductCard';
import { ProductColumns } from '@/components/products/ProductColumns';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { useEntryProducts, type Product } from '@/lib/api/products';

const PREVIEW_COUNT = 4;

/** The section is supplementary, so it is absent until the storefront has other products to show. */
export function OtherProducts({ product }: { product: Product }) {
  const { t } = useTranslation('products');
  const { data: entryProducts = [] } = useEntryProducts(product.listingId);
  const otherProducts = entryProducts.filter(({ id }) => id !== product.id).slice(0, PREVIEW_COUNT);
  if (otherProducts.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader size="small" title={t('detail.otherProducts')} />
      <ProductColumns>
        {otherProducts.map((other) => (
          <ProductCard key={other.id} product={other} />
        ))}
      </ProductColumns>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
