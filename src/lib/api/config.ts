import { useQuery } from '@tanstack/react-query';

import { api } from './client';

/** The town's settings and the optional services that the server offers. */
export function useConfig() {
  return useQuery({
    queryKey: ['config'],
    queryFn: ({ signal }) => api.get('/config', { signal }),
    staleTime: 10 * 60 * 1000,
    meta: { persist: true, isAccountIndependent: true },
  });
}
