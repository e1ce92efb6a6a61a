import { fireEvent, screen, waitFor } from '@testing-library/react-native';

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

/** Completes the sign-in screen, which must be open, with the code that the server sent. */
export async function completeSignIn(phone: string): Promise<void> {
  await fillField('Phone number', phone);
  await pressControl(/privacy policy/i, 'checkbox');
  await pressControl('Send code');
  await screen.findByLabelText('Verification code');
  await fillField('Verification code', await getSmsCode(phone));
  await pressControl('Sign in');
  await waitFor(() => expect(screen.queryByLabelText('Verification code')).toBeNull());
}
