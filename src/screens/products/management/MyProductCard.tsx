import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PostActions, PostSummary } from '@/components/content/PostSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ContentStatusTag } from '@/components/ui/ContentStatusTag';
import { Price } from '@/components/ui/Price';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Product } from '@/lib/api/products';
import { joinDetails } from '@/lib/text';
import { formatRelativeTime } from '@/lib/time';

import { ProductStatusNotice } from '../ProductStatusNotice';
import { ProductThumbnail } from './ProductThumbnail';
import { useProductActions } from './useProductActions';

export function MyProductCard({ product }: { product: Product }) {
  const { t } = useTranslation(['products', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const actions = useProductActions(product.id);
  const { id: productId, status } = product;
  const isTakenDown = product.takenDownAt !== undefined;
  const tagExplainsStatus = !isTakenDown && (status === 'pending' || status === 'closed');
  const buttonProps = { size: 'small', variant: 'secondary', disabled: !isOnline } as const;

  return (
    <Card testID={`my-product-${productId}`} style={styles.card}>
      <PostSummary
        cover={<ProductThumbnail url={product.imageUrls[0]} />}
        title={product.name}
        details={joinDetails(formatRelativeTime(product.submittedAt), product.entry.title)}
        tag={<ContentStatusTag status={status} isTakenDown={isTakenDown} />}
        onPress={() => navigation.navigate('ProductDetail', { productId })}
      >
        <Price size="small" fen={product.priceMinFen} maxFen={product.priceMaxFen} />
      </PostSummary>
      {!tagExplainsStatus && <ProductStatusNotice product={product} />}
      <PostActions>
        <Button {...buttonProps} label={t('common:actions.delete')} {...actions.delete} />
        {!isTakenDown && (
          <>
            {status === 'approved' && (
              <Button {...buttonProps} label={t('common:actions.close')} {...actions.close} />
            )}
            <Button
              {...buttonProps}
              variant={status === 'rejected' ? 'primary' : 'secondary'}
              label={t(status === 'rejected' ? 'management.fixAndResubmit' : 'common:actions.edit')}
              onPress={() => navigation.navigate('ProductEditor', { productId })}
            />
            {status === 'closed' && (
              <Button
                {...buttonProps}
                variant="primary"
                label={t('management.reopen')}
                {...actions.reopen}
              />
            )}
          </>
        )}
      </PostActions>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
