import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { clearImageFailures } from '@/components/media/imageFailures';
import { IMAGE_TIMEOUT_MS } from '@/components/media/useImageStatus';

import { StoreImage } from './StoreImage';

const IMAGE_URL = '/media/noodle-shop';
const OTHER_IMAGE_URL = '/media/tea-shop';

function createStoreImage(url: string | undefined) {
  return <StoreImage url={url} name="Noodle House" size={84} />;
}

const queryPlaceholder = () => screen.queryByTestId('store-placeholder');
const queryNativeImage = () => screen.queryByTestId('image-view');
const finishLoading = () =>
  fireEvent(screen.getByTestId('image-view'), 'load', { nativeEvent: {} });
const failLoading = () => fireEvent(screen.getByTestId('image-view'), 'error', { nativeEvent: {} });
const setOnline = (isOnline: boolean) => act(() => onlineManager.setOnline(isOnline));

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  clearImageFailures();
});

afterEach(() => jest.useRealTimers());

test('no URL shows the placeholder', () => {
  render(createStoreImage(undefined));

  expect(queryPlaceholder()).toBeOnTheScreen();
});

test.each(['', '  \n'])(
  'the blank URL %p shows the placeholder and never reaches the native view',
  (url) => {
    render(createStoreImage(url));

    expect(queryPlaceholder()).toBeOnTheScreen();
    expect(queryNativeImage()).toBeNull();
  },
);

test('a loading image shows the skeleton instead of the placeholder', () => {
  render(createStoreImage(IMAGE_URL));

  expect(screen.getByTestId('image-skeleton')).toBeOnTheScreen();
  expect(queryPlaceholder()).toBeNull();
});

test('a failed load shows the placeholder', () => {
  render(createStoreImage(IMAGE_URL));

  failLoading();

  expect(queryPlaceholder()).toBeOnTheScreen();
});

test('a load that exceeds the timeout shows the placeholder', () => {
  render(createStoreImage(IMAGE_URL));

  act(() => jest.advanceTimersByTime(IMAGE_TIMEOUT_MS));

  expect(queryPlaceholder()).toBeOnTheScreen();
});

test('a load that finishes after the timeout replaces the placeholder', () => {
  render(createStoreImage(IMAGE_URL));
  act(() => jest.advanceTimersByTime(IMAGE_TIMEOUT_MS));

  finishLoading();

  expect(queryPlaceholder()).toBeNull();
});

test('offline, an uncached image shows the placeholder at once', () => {
  setOnline(false);

  render(createStoreImage(IMAGE_URL));

  expect(queryPlaceholder()).toBeOnTheScreen();
});

test('offline, a cached image replaces the placeholder', () => {
  setOnline(false);
  render(createStoreImage(IMAGE_URL));

  finishLoading();

  expect(queryPlaceholder()).toBeNull();
});

test('going offline keeps a loaded image', () => {
  render(createStoreImage(IMAGE_URL));
  finishLoading();

  setOnline(false);

  expect(queryPlaceholder()).toBeNull();
});

test('a removed image shows the placeholder', () => {
  render(createStoreImage(IMAGE_URL));
  finishLoading();

  screen.rerender(createStoreImage(undefined));

  expect(queryPlaceholder()).toBeOnTheScreen();
  expect(queryNativeImage()).toBeNull();
});

test('an image added later replaces the placeholder', () => {
  render(createStoreImage(undefined));

  screen.rerender(createStoreImage(IMAGE_URL));
  finishLoading();

  expect(screen.getByRole('img', { name: 'Photo of Noodle House' })).toBeOnTheScreen();
  expect(queryPlaceholder()).toBeNull();
});

test("a recycled cell does not inherit the previous store's failure", () => {
  render(createStoreImage(IMAGE_URL));
  failLoading();

  screen.rerender(createStoreImage(OTHER_IMAGE_URL));

  expect(queryPlaceholder()).toBeNull();
  expect(queryNativeImage()).toHaveProp('recyclingKey', expect.stringContaining(OTHER_IMAGE_URL));
});

test("a recycled cell does not inherit the previous store's success", () => {
  render(createStoreImage(IMAGE_URL));
  finishLoading();

  screen.rerender(createStoreImage(OTHER_IMAGE_URL));
  failLoading();

  expect(queryPlaceholder()).toBeOnTheScreen();
});

test('a failed URL is not requested again by another cell', () => {
  render(createStoreImage(IMAGE_URL));
  failLoading();

  render(createStoreImage(IMAGE_URL));

  expect(queryNativeImage()).toBeNull();
});

test('reconnecting requests a failed URL again', () => {
  render(createStoreImage(IMAGE_URL));
  setOnline(false);
  failLoading();

  setOnline(true);

  expect(queryNativeImage()).toBeOnTheScreen();
});

test('the placeholder has the exact size of the image', () => {
  render(createStoreImage(IMAGE_URL));
  const imageStyle = screen.getByTestId('store-image').props.style;

  failLoading();

  expect(screen.getByTestId('store-image').props.style).toEqual(imageStyle);
  expect(screen.getByTestId('store-image')).toHaveStyle({ width: 84, height: 84 });
});

test('the placeholder has an accessibility label that names the store', () => {
  render(createStoreImage(undefined));

  expect(screen.getByRole('img', { name: 'Noodle House, no storefront photo' })).toBeOnTheScreen();
});
