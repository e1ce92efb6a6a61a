import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { ConfirmDialog } from './ConfirmDialog';
import { ReasonSheet } from './ReasonSheet';

const FIELD_TOP = 240;

const onSubmit = jest.fn();
const { scrollTo } = ScrollView.prototype;

function Example(props: Partial<ComponentProps<typeof ReasonSheet>>) {
  return (
    <ReasonSheet
      visible
      title="Report"
      presets={['Spam']}
      submitLabel="Send"
      onClose={jest.fn()}
      onSubmit={onSubmit}
      {...props}
    />
  );
}

function resizeContent() {
  fireEvent(screen.getByTestId('sheet-content'), 'layout');
}

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .mocked<View['measureLayout']>(View.prototype.measureLayout)
    .mockImplementation((_container, onSuccess) => onSuccess(0, FIELD_TOP, 320, 140));
});

test('the submit button does not scroll with the content', () => {
  render(<Example />);

  const content = within(screen.getByTestId('sheet-content'));

  expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
  expect(content.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('a preset is submitted as the reason', async () => {
  render(<Example />);
  fireEvent.press(screen.getByText('Spam'));

  fireEvent.press(screen.getByText('Send'));

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith('Spam'));
});

test('a preset replaces another preset', () => {
  render(<Example presets={['Spam', 'Fraud']} />);
  fireEvent.press(screen.getByText('Spam'));

  fireEvent.press(screen.getByText('Fraud'));

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Fraud');
});

test('a preset is appended to typed text', () => {
  render(<Example />);
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Took my deposit');

  fireEvent.press(screen.getByText('Spam'));

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Took my deposit, Spam');
});

test.each([
  ['Discard', 1],
  ['Keep editing', 0],
])('closing with typed text asks first, and "%s" closes %i times', async (answer, closeCount) => {
  const onClose = jest.fn();
  render(
    <>
      <Example onClose={onClose} />
      <ConfirmDialog />
    </>,
  );
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Took my deposit');
  fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));

  await act(async () => fireEvent.press(screen.getByText(answer)));

  expect(onClose).toHaveBeenCalledTimes(closeCount);
});

test('the reason is empty when the sheet opens again', async () => {
  render(<Example />);
  fireEvent.press(screen.getByText('Spam'));
  screen.rerender(<Example visible={false} />);
  await waitFor(() => expect(screen.queryByText('Report')).toBeNull());

  screen.rerender(<Example />);

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('');
});

test('a missing reason scrolls its field into view', async () => {
  render(<Example />);

  fireEvent.press(screen.getByText('Send'));

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: FIELD_TOP - spacing.lg }));
});

test('the focused field scrolls into view when the keyboard shrinks the sheet', () => {
  render(<Example />);
  fireEvent(screen.getByLabelText('Reason'), 'focus');

  resizeContent();

  expect(scrollTo).toHaveBeenCalledWith({ y: FIELD_TOP - spacing.lg });
});

test('a field that has lost the focus is not scrolled to', () => {
  render(<Example />);
  fireEvent(screen.getByLabelText('Reason'), 'focus');
  fireEvent(screen.getByLabelText('Reason'), 'blur');

  resizeContent();

  expect(scrollTo).not.toHaveBeenCalled();
});

test('a screen reader announces a field error with its label', async () => {
  render(<Example />);

  fireEvent.press(screen.getByText('Send'));

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Reason · This is required',
    ),
  );
});

test('a screen reader announces a failed submission', () => {
  render(<Example error="The server is busy" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('The server is busy');
});
