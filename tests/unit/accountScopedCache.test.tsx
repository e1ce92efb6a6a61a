import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createQueryClient } from '@/lib/api/queryClient';
import { useAccountScopedCache } from '@/lifecycle/useAccountScopedCache';
import { endSession, startSession } from '@/state/session';

import { createUser } from '../support/testApi';

function CacheService() {
  useAccountScopedCache();
  return null;
}

function PrivateData() {
  const { data } = useQuery({ queryKey: ['private'], queryFn: () => '', enabled: false });
  return <Text>{data}</Text>;
}

afterEach(() => jest.useRealTimers());

test('sign-out clears a view that does not read the session before any timer runs', async () => {
  const { token, user } = await createUser();
  startSession(token, user);
  const queryClient = createQueryClient();
  queryClient.setQueryData(['private'], 'Order 17');
  render(
    <QueryClientProvider client={queryClient}>
      <CacheService />
      <PrivateData />
    </QueryClientProvider>,
  );
  expect(screen.getByText('Order 17')).toBeOnTheScreen();

  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await act(async () => endSession());

  expect(screen.queryByText('Order 17')).toBeNull();
});
