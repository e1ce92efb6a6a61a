import { fireEvent, render, screen } from '@testing-library/react-native';

import { ImageGallery } from './ImageGallery';

function findImageView(uri: string) {
  return screen.getAllByTestId('image-view').find((view) => view.props.recyclingKey === uri);
}

test("the cover's thumbnail shows until the full image has loaded", () => {
  render(<ImageGallery urls={['/media/cover']} />);
  expect(findImageView('/media/cover?size=thumbnail')).toBeDefined();

  fireEvent(screen.getAllByTestId('image-view').at(-1)!, 'load', { nativeEvent: {} });

  expect(findImageView('/media/cover?size=thumbnail')).toBeUndefined();
});
