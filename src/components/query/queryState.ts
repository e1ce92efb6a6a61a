import { hasErrorStatus } from '@/lib/api/errors';

/** The part of a `useQuery` result that the query components read. */
export type QueryState<Data> = {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  isFetched: boolean;
  refetch: () => Promise<unknown>;
};

/** Returns the cached data, unless the server has since said that it is removed or forbidden. */
export function getUsableData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return hasErrorStatus(error, 404) || hasErrorStatus(error, 403) ? undefined : data;
}
