import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import { appVersion } from '@/constants/buildConfig';

import { hasErrorStatus } from './errors';

const QUERY_CACHE_KEY = 'query-cache';
const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

// AsyncStorage on Android cannot read a row of more than about 2 MB.
const MAX_CACHE_BYTES = 1_800_000;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function keepFirstPage(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** Serializes the most recently updated queries that fit into `maxBytes`. */
export function serializeCache(client: PersistedClient, maxBytes = MAX_CACHE_BYTES): string {
  const encoder = new TextEncoder();
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingBytes = maxBytes;
  for (const query of newestFirst) {
    // Data that outlived a failed refetch is stored without the error.
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    const storedQuery = { ...query, state: { ...state, data: keepFirstPage(state.data) } };
    const byteCount = encoder.encode(JSON.stringify(storedQuery)).length;
    if (byteCount > remainingBytes) continue;
    queries.push(storedQuery);
    remainingBytes -= byteCount;
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

function shouldPersistQuery({ meta, state }: Query): boolean {
  const isRemoved = hasErrorStatus(state.error, 404);
  const isRecent = Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS;
  return meta?.persist === true && isRecent && !isRemoved;
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: QUERY_CACHE_KEY,
  serialize: serializeCache,
});

/** A stored cache is discarded unless the same app version wrote it for the same account. */
function createBuster(accountId: string | undefined): string {
  return `${appVersion}:${accountId ?? 'guest'}`;
}

export async function restoreQueryCache(queryClient: QueryClient, accountId?: string) {
  const buster = createBuster(accountId);
  await persistQueryClientRestore({ queryClient, persister, buster, maxAge: CACHE_MAX_AGE_MS });
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Overwrites the stored cache now and after each change, until the returned function is called. */
export function persistQueryCache(queryClient: QueryClient, accountId?: string): () => void {
  const options = {
    queryClient,
    persister,
    buster: createBuster(accountId),
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
  void persistQueryClientSave(options);
  return persistQueryClientSubscribe(options);
}
