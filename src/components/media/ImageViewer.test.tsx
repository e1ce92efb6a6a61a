import { fireEvent, render, screen } from '@testing-library/react-native';

import { ImageGrid } from './ImageGrid';

test.each([
  ["Android's back button", 'requestClose'],
  ["VoiceOver's escape gesture", 'accessibilityEscape'],
])('%s closes the viewer', (_name, eventName) => {
  render(<ImageGrid urls={['/media/first']} />);
  fireEvent.press(screen.getByRole('button', { name: 'Photo 1 of 1' }));

  fireEvent(screen.getByTestId('image-viewer'), eventName);

  expect(screen.queryByTestId('image-viewer')).toBeNull();
});
