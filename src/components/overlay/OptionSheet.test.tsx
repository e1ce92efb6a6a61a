import { render, screen } from '@testing-library/react-native';

import { OptionSheet } from './OptionSheet';

test('a screen reader can tell which option is chosen', () => {
  const options = [
    { value: 'day', label: 'Per day' },
    { value: 'month', label: 'Per month' },
  ];

  render(
    <OptionSheet
      visible
      title="Unit"
      options={options}
      selectedValue="month"
      onClose={jest.fn()}
      onSelect={jest.fn()}
    />,
  );

  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/Per month/);
});
