import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { PagedList } from './PagedList';

function Example({ items }: { items: string[] }) {
  return (
    <PagedList
      query={{ data: items, error: null, isFetching: false, isFetched: true, refetch: jest.fn() }}
      keyExtractor={(item) => item}
      renderItem={(item) => <Text>{item}</Text>}
      empty={{ icon: 'search', title: 'No matches' }}
    />
  );
}

function findLayoutHandler(text: string) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) element = element.parent!;
  return element.props.onLayout;
}

test.each([[[]], [['third']]])(
  'a late layout event is safe once the list shrinks to %j',
  (items) => {
    render(<Example items={['first', 'second', 'third']} />);
    const handleLayout = findLayoutHandler('third');

    screen.rerender(<Example items={items} />);

    const layout = { x: 0, y: 0, width: 100, height: 100 };
    expect(() => handleLayout({ nativeEvent: { layout } })).not.toThrow();
  },
);
