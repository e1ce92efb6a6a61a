import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { getSmsCode } from './testApi';

type Role = 'button' | 'tab' | 'checkbox' | 'radio' | 'link' | 'switch';

/** Presses the control named `name` as soon as it is on screen and enabled. */
export async function pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
  const control = await waitFor(() => {
    const candidate = screen.getByRole(role, { name });
    expect(candidate).toBeEnabled();
    return candidate;
  });
  fireEvent.press(control);
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses the button named `name` in the confirmation dialog. */
export async function confirmDialog(name: string): Promise<void> {
  const dialog = await screen.findByTestId('confirm-dialog');
  fireEvent.press(within(dialog).getByRole('button', { name }));
}

/** Ticks the privacy policy and asks for a code on the sign-in screen. */
export async function requestCode(phone: string): Promise<void> {
  await fillField('Phone number', phone);
  await pressControl(/privacy policy/i, 'checkbox');
  await pressControl('Send code');
}

/** Completes the sign-in screen, which must be open, with the code that the server sent. */
export async function completeSignIn(phone: string): Promise<void> {
  await requestCode(phone);
  await screen.findByLabelText('Verification code');
  await fillField('Verification code', await getSmsCode(phone));
  await waitFor(() => expect(screen.queryAllByLabelText('Verification code').length).toBe(0));
}

export async function signInFromMe(phone: string): Promise<void> {
  await pressControl('Me', 'tab');
  await pressControl(/Sign in or register/);
  await completeSignIn(phone);
}

export async function signOutFromMe(): Promise<void> {
  await pressControl('Me', 'tab');
  await pressControl('Sign out');
  await confirmDialog('Sign out');
  await screen.findByText('Sign in or register');
}
