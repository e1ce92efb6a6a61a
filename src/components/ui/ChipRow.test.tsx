import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { ChipRow } from './ChipRow';

test('a pressed chip scrolls into view', () => {
  const options = ['All', 'Closed'].map((label) => ({ value: label, label }));
  render(<ChipRow options={options} value="All" onChange={() => {}} />);
  const chip = screen.getByRole('button', { name: 'Closed' });
  fireEvent(chip, 'layout', { nativeEvent: { layout: { x: 360 } } });

  fireEvent.press(chip);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ x: 240 });
});
