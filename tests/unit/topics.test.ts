import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from '@/lib/api/queryClient';
import { invalidateTopic } from '@/lib/api/topics';

/** Mounts a query whose first response is "pending" and whose later ones are "accepted". */
function mountOrderQuery() {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce('pending').mockResolvedValue('accepted');
  const options = {
    queryKey: ['order'],
    queryFn,
    staleTime: Infinity,
    meta: { topics: ['order'] },
  } as const;
  const observer = new QueryObserver(queryClient, options);
  observer.subscribe(() => {});
  return { queryClient, queryFn, observer };
}

test('an event during the first load refetches the query', async () => {
  const { queryClient, observer } = mountOrderQuery();

  await invalidateTopic(queryClient, 'order');

  expect(observer.getCurrentResult().data).toBe('accepted');
});

test('an event after the first load refetches the query once', async () => {
  const { queryClient, queryFn, observer } = mountOrderQuery();
  await observer.refetch();

  await invalidateTopic(queryClient, 'order');

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test("another topic's event does not refetch the query", async () => {
  const { queryClient, queryFn } = mountOrderQuery();

  await invalidateTopic(queryClient, 'news');

  expect(queryFn).toHaveBeenCalledTimes(1);
});
