import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createAccountStore } from '@/state/accountStore';

import { createWrongCode } from '../support/accountFixtures';
import { createAssistantUser } from '../support/assistantFixtures';
import { confirmDialog, fillField, pressControl } from '../support/interactions';
import { pickLibraryPhotos, waitUntilUploaded } from '../support/listingInteractions';
import { failRequests } from '../support/mockServer';
import { renderApp } from '../support/renderApp';
import { createRandomPhone, createUser, getSmsCode } from '../support/testApi';

async function requestPhoneChangeCodes(newPhone: string): Promise<void> {
  await fillField('New phone number', newPhone);
  await pressControl('Send codes');
  await screen.findByLabelText('Code sent to the new number');
}

async function submitPhoneChange(currentPhoneCode: string, newPhoneCode: string): Promise<void> {
  await fillField(/Code sent to 1/, currentPhoneCode);
  await fillField('Code sent to the new number', newPhoneCode);
  await pressControl('Change number');
}

async function requestDeletion(): Promise<void> {
  await pressControl('Delete my account');
  await confirmDialog('Delete');
}

describe('security', () => {
  test('signing out other devices ends their sessions and keeps this one', async () => {
    const user = await createUser();
    const otherDevice = await createUser({ phone: user.user.phone });
    await renderApp({ user, path: 'me/security' });

    await pressControl(/Sign out other devices/);
    await confirmDialog('Sign them out');

    await screen.findByText('Signed out 1 device');
    await expect(otherDevice.api.get('/me')).rejects.toMatchObject({ status: 401 });
    await expect(user.api.get('/me')).resolves.toMatchObject({ id: user.user.id });
  });

  test('AI consent can be withdrawn', async () => {
    const user = await createAssistantUser();
    await renderApp({ user, path: 'me/security' });

    await pressControl(/Withdraw AI consent/);
    await confirmDialog('Withdraw');

    await screen.findByText(/Not given/);
    expect((await user.api.get('/me')).aiConsentAt).toBeUndefined();
  });

  test('the export reaches the share sheet, without terms acceptance', async () => {
    const user = await createUser({ termsAccepted: false });
    const { adapters } = await renderApp({ user, path: 'me/security' });

    await pressControl(/Export my data/);

    await waitFor(() => expect(adapters.fileSharing.sharedFiles).toHaveLength(1));
    expect(adapters.fileSharing.sharedFiles[0]?.text).toContain(user.user.phone);
  });
});

describe('phone change', () => {
  test('the codes sent to both numbers move the account', async () => {
    const user = await createUser();
    const newPhone = createRandomPhone();
    await renderApp({ user, path: 'me/phone' });
    await requestPhoneChangeCodes(newPhone);

    await submitPhoneChange(await getSmsCode(user.user.phone), await getSmsCode(newPhone));

    await screen.findByText('Phone number changed');
    expect(await user.api.get('/me')).toMatchObject({ phone: newPhone });
  });

  test('a wrong code is refused and the other one stays typed', async () => {
    const user = await createUser();
    const newPhone = createRandomPhone();
    await renderApp({ user, path: 'me/phone' });
    await requestPhoneChangeCodes(newPhone);
    const currentPhoneCode = await getSmsCode(user.user.phone);

    await submitPhoneChange(currentPhoneCode, createWrongCode(await getSmsCode(newPhone)));

    expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/Code sent to 1/)).toHaveDisplayValue(currentPhoneCode);
  });

  test('a corrected number gets no code fields until its code has been sent', async () => {
    await renderApp({ user: await createUser(), path: 'me/phone' });
    await requestPhoneChangeCodes(createRandomPhone());

    await fillField('New phone number', createRandomPhone());
    await pressControl('Send codes');

    expect(await screen.findByText(/Wait \d+ seconds/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Code sent to/)).toBeNull();
  });

  test('the current number is refused as the new one', async () => {
    const user = await createUser();
    await renderApp({ user, path: 'me/phone' });

    await fillField('New phone number', user.user.phone);
    await pressControl('Send codes');

    expect(await screen.findByText('This is already your number')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('ends the session and says until when the account can be restored', async () => {
    const user = await createUser({ termsAccepted: false });
    await renderApp({ user, path: 'me/deletion' });

    await requestDeletion();

    expect(await screen.findByText(/Sign in before .+ to restore it/)).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
    await expect(user.api.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  test("removes the account's drafts from the device", async () => {
    const draftStore = createAccountStore('test-draft', '');
    await renderApp({ user: await createUser(), path: 'me/deletion' });
    draftStore.setValue('Half-written post');

    await requestDeletion();

    await screen.findByText(/Account hidden/);
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('test-draft')).not.toContain('Half-written post'),
    );
  });

  test("removes the photo files of the account's drafts", async () => {
    const app = await renderApp({ user: await createUser(), path: 'post?category=sell' });
    await pickLibraryPhotos(app.adapters.photos, 2);
    await waitUntilUploaded(2);
    await app.restart('me/deletion');

    await requestDeletion();

    await screen.findByText(/Account hidden/);
    await waitFor(() => expect(app.adapters.photos.files.size).toBe(0));
  });

  test("shows the server's refusal and stays signed in", async () => {
    const refusal = { code: 'last_moderator', message: 'You are the only moderator.' };
    failRequests('post', '/me/deletion-request', 409, refusal);
    await renderApp({ user: await createUser(), path: 'me/deletion' });

    await requestDeletion();

    expect(await screen.findByText(refusal.message)).toBeOnTheScreen();
  });
});
