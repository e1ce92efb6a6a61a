import type { ProductFormValues } from '@/lib/productForm';

import { createDraftStore, type Draft } from './createDraftStore';

export type ProductDraft = Draft<ProductFormValues>;

export const {
  useDrafts: useProductDrafts,
  findDraft: findProductDraft,
  useDraftWriter: useProductDraftWriter,
} = createDraftStore<ProductFormValues>('product-drafts');
