import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/query/QueryView';
import { Button } from '@/components/ui/Button';
import { SkeletonGroup } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useEntryProducts } from '@/lib/api/products';

import { ProductCard, ProductCardSkeleton } from './ProductCard';
import { ProductColumns } from './ProductColumns';
import { useEmptyProductGrid } from './useEmptyProductGrid';

const SKELETON_CARD_COUNT = 4;

/** The approved products of an industry entry. It does not scroll, so it can sit in a scroll view. */
export function ProductGrid({ listingId }: { listingId: string }) {
  const { t } = useTranslation(['products', 'common']);
  const isOnline = useIsOnline();
  const query = useEntryProducts(listingId);
  const emptyState = useEmptyProductGrid(listingId);

  return (
    <QueryView query={query} skeleton={<ProductGridSkeleton />} empty={emptyState}>
      {(products) => (
        <>
          <ProductColumns>
            {products.map((product) => (
              <ProductCard key={product.id} product={product} />
            ))}
          </ProductColumns>
          {query.hasNextPage && (
            <Button
              variant="secondary"
              label={t(isOnline ? 'grid.showMore' : 'common:offline.moreWhenOnline')}
              loading={query.isFetchingNextPage}
              disabled={!isOnline}
              onPress={query.fetchNextPage}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

function ProductGridSkeleton() {
  return (
    <SkeletonGroup>
      <ProductColumns>
        {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <ProductCardSkeleton key={index} />
        ))}
      </ProductColumns>
    </SkeletonGroup>
  );
}
