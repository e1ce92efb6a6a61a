import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditableContent } from '@/components/content/EditableContent';
import { Screen } from '@/components/layout/Screen';
import { QueryFallback } from '@/components/query/QueryFallback';
import { getUsableData } from '@/components/query/queryState';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { createIdempotencyKey } from '@/lib/api/idempotency';
import { useMyIndustryEntries, useProduct } from '@/lib/api/products';
import { convertProductToValues, createEmptyValues } from '@/lib/productForm';
import type { ScreenProps } from '@/navigation/types';
import { findProductDraft } from '@/state/productDrafts';

import { ProductForm } from './ProductForm';
import { useNoStorefrontState } from '../useNoStorefrontState';

export function ProductEditorScreen({ route }: ScreenProps<'ProductEditor'>) {
  const { productId, draftId, listingId } = route.params ?? {};
  if (productId) return <ExistingProductEditor key={productId} productId={productId} />;
  return <NewProductEditor key={draftId} initialDraftId={draftId} listingId={listingId} />;
}

type NewProductEditorProps = { initialDraftId?: string; listingId?: string };

function NewProductEditor({ initialDraftId, listingId }: NewProductEditorProps) {
  const { t } = useTranslation('products');
  const noStorefrontState = useNoStorefrontState();
  const entriesQuery = useMyIndustryEntries();
  const entries = getUsableData(entriesQuery);
  const [savedDraft] = useState(() => findProductDraft(initialDraftId));
  const [newDraftId] = useState(createIdempotencyKey);

  if (savedDraft) return <ProductForm draft={savedDraft} entries={entries ?? []} />;
  if (!entries) {
    return (
      <Screen scroll title={t('editor.createTitle')}>
        <QueryFallback query={entriesQuery} skeleton={<SkeletonRows imageSize={0} />} />
      </Screen>
    );
  }
  if (entries.length === 0) {
    return (
      <Screen scroll title={t('editor.createTitle')}>
        <EmptyState {...noStorefrontState} />
      </Screen>
    );
  }
  // A product cannot move later, so with several storefronts the user must choose one.
  const entry = entries.length === 1 ? entries[0] : entries.find(({ id }) => id === listingId);
  const values = createEmptyValues(entry?.id ?? '');
  return <ProductForm draft={{ id: newDraftId, values }} entries={entries} />;
}

function ExistingProductEditor({ productId }: { productId: string }) {
  const productQuery = useProduct(productId);
  return (
    <EditableContent
      query={productQuery}
      namespace="products"
      renderForm={(product) => {
        const draft = findProductDraft(productId) ?? {
          id: productId,
          editedVersion: product.contentVersion,
          values: convertProductToValues(product),
        };
        // An untouched form restarts from a newer version of the product; a saved draft keeps its own.
        return (
          <ProductForm
            key={draft.editedVersion}
            draft={draft}
            entries={[product.entry]}
            editedProduct={product}
          />
        );
      }}
    />
  );
}
