import { dehydrate, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { serializeCache } from '@/lib/api/queryPersistence';

/** Returns the stored data of `entries`, of which later ones count as more recently updated. */
function storeEntries(entries: unknown[], maxBytes?: number): unknown[] {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  entries.forEach((data, index) => queryClient.setQueryData([index], data, { updatedAt: index }));
  const client = { buster: '', timestamp: 0, clientState: dehydrate(queryClient) };
  const stored: PersistedClient = JSON.parse(serializeCache(client, maxBytes));
  return stored.clientState.queries.map((query) => query.state.data);
}

test('only the first page of a list is stored', () => {
  const list = { pages: [['first'], ['second']], pageParams: [null, 'cursor'] };

  expect(storeEntries([list])).toEqual([{ pages: [['first']], pageParams: [null] }]);
});

test('the oldest entry is dropped when the limit in bytes is reached', () => {
  const older = '旧'.repeat(1000);
  const newer = '新'.repeat(1000);

  expect(storeEntries([older, newer], 5000)).toEqual([newer]);
});

test('an entry above the limit does not displace smaller ones', () => {
  expect(storeEntries(['small', 'x'.repeat(6000)], 5000)).toEqual(['small']);
});
