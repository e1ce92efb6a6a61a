import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import type { QueryState } from './queryState';
import { QueryView } from './QueryView';

function TestView(state: Partial<QueryState<string>>) {
  const query = {
    data: undefined,
    error: null,
    isFetching: false,
    isFetched: true,
    refetch: async () => {},
    ...state,
  };
  return (
    <NavigationContainer>
      <QueryView query={query} skeleton={<Text>Skeleton</Text>}>
        {(data) => <Text>{data}</Text>}
      </QueryView>
    </NavigationContainer>
  );
}

beforeEach(() => {
  render(<TestView error={new Error('failed')} />);
});

test('the error state stays while the failed query refetches', () => {
  screen.rerender(<TestView isFetching />);

  expect(screen.getByRole('button', { name: 'Retry', busy: true })).toBeOnTheScreen();
});

test("another query's first load replaces the error state with the skeleton", () => {
  screen.rerender(<TestView isFetching isFetched={false} />);

  expect(screen.getByText('Skeleton')).toBeOnTheScreen();
});
