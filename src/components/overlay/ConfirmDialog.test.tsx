import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { confirmAction } from './confirmAction';
import { ConfirmDialog } from './ConfirmDialog';

afterEach(() => jest.restoreAllMocks());

test.each([
  ["Android's back button", 'android', 'requestClose'],
  ["VoiceOver's escape gesture", 'ios', 'accessibilityEscape'],
] as const)('%s cancels the dialog', async (_name, platform, eventName) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const onResult = jest.fn();
  void confirmAction({ title: 'Delete?', confirmLabel: 'Delete' }).then(onResult);
  render(<ConfirmDialog />);

  await act(async () => fireEvent(screen.getByText('Delete?'), eventName));

  expect(onResult).toHaveBeenCalledWith(false);
});
