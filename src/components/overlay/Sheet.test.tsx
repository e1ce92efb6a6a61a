import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Keyboard, Platform, Text } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';
import { hideToast, showToast } from './toast';

// The real component, so that each test decides when the native view reports its dismissal.
jest.unmock('react-native/Libraries/Modal/Modal');

const onClose = jest.fn();
const onClosed = jest.fn();

function Example(props: Partial<ComponentProps<typeof Sheet>>) {
  return (
    <>
      <OverlayHost />
      <Sheet visible title="Title" onClose={onClose} onClosed={onClosed} {...props}>
        <Text>Content</Text>
      </Sheet>
    </>
  );
}

function getNativeModal() {
  return screen.UNSAFE_root.find((node) => String(node.type) === 'RCTModalHostView');
}

function closeSheet() {
  screen.rerender(<Example visible={false} />);
  act(() => jest.advanceTimersByTime(200));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  hideToast();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test('onClosed is not called while the native modal is still presented', () => {
    render(<Example />);

    closeSheet();

    expect(onClosed).not.toHaveBeenCalled();
  });

  test('onClosed is called after the native dismissal', () => {
    render(<Example />);
    closeSheet();

    fireEvent(getNativeModal(), 'dismiss');

    expect(onClosed).toHaveBeenCalledTimes(1);
  });
});

test('on Android, onClosed is called after the exit transition', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<Example />);

  closeSheet();

  expect(onClosed).toHaveBeenCalledTimes(1);
});

test("Android's back button closes the sheet", () => {
  render(<Example />);

  fireEvent(getNativeModal(), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("VoiceOver's escape gesture closes the sheet", () => {
  render(<Example />);

  fireEvent(screen.getByText('Content'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('opening dismisses the keyboard of the screen below', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(<Example visible={false} />);

  screen.rerender(<Example />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describe('a press on the backdrop', () => {
  function pressBackdrop() {
    fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
  }

  test('closes the sheet', () => {
    render(<Example />);

    pressBackdrop();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('only dismisses an open keyboard', () => {
    jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);
    render(<Example />);

    pressBackdrop();

    expect(KeyboardController.dismiss).toHaveBeenCalledTimes(1);
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('a toast', () => {
  test('shows inside the open modal, and only there', () => {
    render(<Example />);

    act(() => showToast('Saved'));

    expect(getNativeModal()).toContainElement(screen.getByText('Saved'));
  });

  test('outlives the sheet', () => {
    render(<Example />);
    act(() => showToast('Saved'));

    closeSheet();

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('hides after its duration', () => {
    render(<Example />);
    act(() => showToast('Saved'));

    act(() => jest.advanceTimersByTime(2500));

    expect(screen.queryByText('Saved')).toBeNull();
  });
});
