import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { AccessibilityInfo } from 'react-native';

import { createAssistantUser, exhaustRequestQuota } from '../support/assistantFixtures';
import { openChat } from '../support/assistantInteractions';
import { fillField, pressControl } from '../support/interactions';
import { failRequests } from '../support/mockServer';
import { renderApp } from '../support/renderApp';
import { createUser } from '../support/testApi';

const JOB_AD_REPLY = /Hiring 5 sewing machinists/;

async function sendQuestion(question: string): Promise<void> {
  await fillField('Your question', question);
  await pressControl('Send');
}

describe('consent', () => {
  test('acceptance 10: the disclosure shows, and after declining the input stays disabled', async () => {
    const user = await createUser();
    await renderApp({ user, path: 'assistant' });
    expect(await screen.findByText(/provided by a third party: 本地模拟模型/)).toBeOnTheScreen();

    await pressControl('Decline');

    expect(await screen.findByLabelText('Your question')).toBeDisabled();
    expect((await user.api.get('/me')).aiConsentAt).toBeUndefined();
  });

  test('accepting enables the input', async () => {
    await renderApp({ user: await createUser(), path: 'assistant' });

    await pressControl('Accept');

    expect(await screen.findByLabelText('Your question')).toBeEnabled();
  });

  test('a withdrawal on another device brings the disclosure back', async () => {
    const { user } = await openChat();

    await user.api.delete('/me/ai-consent');

    expect(await screen.findByText('Before you use AI')).toBeOnTheScreen();
  });
});

describe('chat', () => {
  test('a suggested prompt gets a labelled reply and lowers the quota', async () => {
    await openChat();

    await pressControl('Write a job ad for sewing machinists');

    expect(await screen.findByText(JOB_AD_REPLY)).toBeOnTheScreen();
    expect(screen.getByText(/AI-generated/)).toBeOnTheScreen();
    expect(await screen.findByText(/19 of 20 left today/)).toBeOnTheScreen();
  });

  test('a screen reader speaks the reply', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await openChat();
    announce.mockClear();

    await sendQuestion('A job ad');

    await waitFor(() => expect(announce).toHaveBeenCalledWith(expect.stringMatching(JOB_AD_REPLY)));
  });

  test('a reply can be copied', async () => {
    const setString = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
    await openChat();
    await sendQuestion('A job ad');

    await pressControl('Copy reply');

    expect(setString).toHaveBeenCalledWith(expect.stringMatching(JOB_AD_REPLY));
  });

  test('a failed question returns to the input and can be retried', async () => {
    await openChat();
    const restoreRequests = failRequests('post', '/ai/chat');
    await sendQuestion('A job ad');
    await screen.findByText('The service is unavailable.');
    expect(await screen.findByDisplayValue('A job ad')).toBeOnTheScreen();

    restoreRequests();
    await pressControl('Retry');

    expect(await screen.findByText(JOB_AD_REPLY)).toBeOnTheScreen();
  });

  test('a question over 1,000 characters cannot be sent', async () => {
    await openChat();

    await fillField('Your question', '字'.repeat(1001));

    expect(
      await screen.findByText('Use at most 1000 characters. This has 1001.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('the input is disabled once the quota is used', async () => {
    const user = await createAssistantUser();
    await exhaustRequestQuota(user);

    await renderApp({ user, path: 'assistant' });

    expect(await screen.findByPlaceholderText('Ask again tomorrow')).toBeDisabled();
    expect(screen.getByText(/Today’s limit is reached · resets at \d/)).toBeOnTheScreen();
  });

  test('the input is disabled offline', async () => {
    const { setOnline } = await openChat();

    await setOnline(false);

    expect(await screen.findByPlaceholderText('Reconnect to ask')).toBeDisabled();
  });

  test('clearing the history returns to the suggestions', async () => {
    await openChat();
    await sendQuestion('A job ad');

    await pressControl('Clear history');
    await pressControl('Clear');

    expect(await screen.findByText('What can I help with?')).toBeOnTheScreen();
  });
});
