import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Cursor = string | undefined;

type PagedQueryOptions<Item> = Omit<
  UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, Cursor>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam' | 'select'
> & { fetchPage: (cursor: Cursor, signal: AbortSignal) => Promise<Page<Item>> };

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** An infinite query over a `{items, nextCursor}` route. `data` is the items of all loaded pages. */
export function usePagedQuery<Item>({ fetchPage, ...options }: PagedQueryOptions<Item>) {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, Cursor>({
    ...options,
    // A persisted first cursor is restored as null.
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}
