import { createAccountStore } from './accountStore';

const MAX_SEARCH_COUNT = 10;

const recentSearchStore = createAccountStore<string[]>('recent-searches', []);

/** The latest distinct queries, newest first. */
export function useRecentSearches() {
  const [queries, setQueries] = recentSearchStore.useValue();
  return {
    queries,
    addQuery: (query: string) =>
      setQueries((current) =>
        [query, ...current.filter((other) => other !== query)].slice(0, MAX_SEARCH_COUNT),
      ),
    clearQueries: () => setQueries([]),
  };
}
