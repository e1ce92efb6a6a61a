import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, type Schemas } from './client';
import { usePagedQuery } from './pagination';
import { invalidateTopic, type Topic } from './topics';

export type Product = Schemas['Product'];
export type ProductSummary = Schemas['ProductSummary'];
export type ProductInput = Schemas['ProductInput'];
export type IndustryEntry = Schemas['IndustryEntry'];

// A product's visibility depends on its entry, so listing events refresh products too.
const PRODUCT_TOPICS: Topic[] = ['product', 'listing'];

export function useEntryProducts(listingId: string) {
  return usePagedQuery({
    queryKey: ['products', 'entry', listingId],
    fetchPage: (cursor, signal) =>
      api.get('/listings/{id}/products', { path: { id: listingId }, query: { cursor }, signal }),
    meta: { topics: PRODUCT_TOPICS, persist: true },
  });
}

export function useProduct(productId: string) {
  return useQuery({
    queryKey: ['products', 'detail', productId],
    queryFn: ({ signal }) => api.get('/products/{id}', { path: { id: productId }, signal }),
    meta: { topics: PRODUCT_TOPICS, persist: true },
  });
}

export function useMyProducts(status: Schemas['ContentStatus'] | undefined) {
  return usePagedQuery({
    queryKey: ['products', 'mine', { status }],
    fetchPage: (cursor, signal) => api.get('/me/products', { query: { status, cursor }, signal }),
    meta: { topics: PRODUCT_TOPICS, persist: status === undefined },
  });
}

/** Requires the productManager role. */
export function useMyProductCounts() {
  return useQuery({
    queryKey: ['products', 'counts'],
    queryFn: async ({ signal }) => (await api.get('/me/products', { signal })).counts,
    meta: { topics: PRODUCT_TOPICS, persist: true },
  });
}

async function fetchAllIndustryEntries(signal: AbortSignal): Promise<IndustryEntry[]> {
  const entries: IndustryEntry[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get('/me/industry-entries', { query: { cursor }, signal });
    entries.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return entries;
}

/** Every storefront that the user can add a product to. */
export function useMyIndustryEntries() {
  return useQuery({
    queryKey: ['products', 'entries'],
    queryFn: ({ signal }) => fetchAllIndustryEntries(signal),
    meta: { topics: ['listing'], persist: true },
  });
}

/** Refreshes the products after a failure too, because a refusal means that the screen was stale. */
function useProductMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSettled: () => void invalidateTopic(queryClient, 'product') });
}

type Submission = { input: ProductInput; idempotencyKey: string; editedProduct?: Product };

/** Creates a product, or replaces `editedProduct`. Either way the result awaits review. */
export function useSubmitProduct() {
  return useProductMutation(({ input, idempotencyKey, editedProduct }: Submission) =>
    editedProduct
      ? api.put('/products/{id}', {
          path: { id: editedProduct.id },
          body: { ...input, contentVersion: editedProduct.contentVersion },
        })
      : api.post('/products', { body: input, idempotencyKey }),
  );
}

export function useCloseProduct() {
  return useProductMutation((id: string) => api.post('/products/{id}/close', { path: { id } }));
}

export function useReopenProduct() {
  return useProductMutation((id: string) => api.post('/products/{id}/reopen', { path: { id } }));
}

export function useDeleteProduct() {
  return useProductMutation((id: string) => api.delete('/products/{id}', { path: { id } }));
}
