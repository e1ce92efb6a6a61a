import { act, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { State, type GestureStateChangeEvent } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeRecorder, type FakeRecorderState } from '../../dev/fakes/fakeRecorder';
import {
  createAssistantUser,
  FAKE_TRANSCRIPT,
  exhaustRequestQuota,
} from '../support/assistantFixtures';
import { fillField, pressControl } from '../support/interactions';
import { failRequests, sentRequests } from '../support/mockServer';
import { renderApp } from '../support/renderApp';
import { createUser } from '../support/testApi';

const JOB_AD_REPLY = /Hiring 5 sewing machinists/;
const TRANSCRIPT_REPLY = new RegExp(`你的问题是：${FAKE_TRANSCRIPT}`);

async function openChat(recorderState?: Partial<FakeRecorderState>) {
  const user = await createAssistantUser();
  const recorder = createFakeRecorder({ durationMs: 3000, ...recorderState });
  const app = await renderApp({ user, path: 'assistant', adapters: { recorder } });
  await screen.findByText('What can I help with?');
  return { ...app, user, recorder };
}

async function sendQuestion(question: string): Promise<void> {
  await fillField('Your question', question);
  await pressControl('Send');
}

async function switchToVoice(): Promise<void> {
  await pressControl('Use voice');
  await pressControl('Continue');
}

/** `fireGestureHandler` always completes a gesture at once, so a hold calls the callbacks itself. */
function emitGestureEvent(name: 'onBegin' | 'onFinalize', event: object = {}): Promise<void> {
  const { handlers } = getByGestureTestId('hold-to-talk');
  return act(async () => handlers[name]?.(event as GestureStateChangeEvent<never>, true));
}

async function holdToTalk(): Promise<void> {
  await switchToVoice();
  await screen.findByText('Hold to talk');
  await emitGestureEvent('onBegin');
}

async function recordQuestion(translationY = 0): Promise<void> {
  await holdToTalk();
  await waitFor(() => expect(screen.queryByText('0:00 / 1:00')).toBeNull());
  await emitGestureEvent('onFinalize', { state: State.END, translationY });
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
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('A job ad');

    restoreRequests();
    await pressControl('Retry');

    expect(await screen.findByText(JOB_AD_REPLY)).toBeOnTheScreen();
  });

  test('a question over 1,000 characters cannot be sent', async () => {
    await openChat();

    await fillField('Your question', '字'.repeat(1001));

    expect(screen.getByText('Use at most 1000 characters. This has 1001.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('the input is disabled once the quota is used', async () => {
    const user = await createAssistantUser();
    await exhaustRequestQuota(user);

    await renderApp({ user, path: 'assistant' });

    expect(await screen.findByPlaceholderText('No requests left today')).toBeDisabled();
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

describe('voice', () => {
  test('speech is transcribed and sent, and the recording is deleted', async () => {
    const { recorder } = await openChat();

    await recordQuestion();

    expect(await screen.findByText(/AI-generated/)).toBeOnTheScreen();
    expect(screen.getByText(FAKE_TRANSCRIPT)).toBeOnTheScreen();
    expect(recorder.state.storedFileCount).toBe(0);
  });

  test('a transcript follows the typed text', async () => {
    const { user } = await openChat();
    await fillField('Your question', 'Price this');

    await recordQuestion();

    await screen.findByText(/AI-generated/);
    expect((await user.api.get('/ai/messages')).items[1]?.text).toBe(
      `Price this\n${FAKE_TRANSCRIPT}`,
    );
  });

  test('sliding up discards the recording', async () => {
    const { recorder } = await openChat();

    await recordQuestion(-100);

    expect(recorder.state).toMatchObject({ isRecording: false, storedFileCount: 0 });
    expect(sentRequests).not.toContain('POST /ai/transcribe');
  });

  test('a silent recording gets a hint and is not sent', async () => {
    await openChat({ isSilent: true });

    await recordQuestion();

    expect(await screen.findByText(/Nothing was heard/)).toBeOnTheScreen();
    expect(sentRequests).not.toContain('POST /ai/transcribe');
  });

  test('recording ends by itself after 60 seconds', async () => {
    await openChat({ durationMs: 60_000 });

    await holdToTalk();

    expect(await screen.findByText(TRANSCRIPT_REPLY)).toBeOnTheScreen();
  });

  test('a failed transcription keeps the recording for retry', async () => {
    await openChat();
    const restoreRequests = failRequests('post', '/ai/transcribe');
    await recordQuestion();
    await screen.findByText('The service is unavailable.');

    restoreRequests();
    await pressControl('Retry');

    expect(await screen.findByText(TRANSCRIPT_REPLY)).toBeOnTheScreen();
  });

  test('leaving the screen releases the microphone', async () => {
    const { recorder } = await openChat();
    await holdToTalk();

    await pressControl('Back');

    await waitFor(() => expect(recorder.state.isRecording).toBe(false));
  });

  test('the microphone is not requested before it is needed', async () => {
    const { recorder } = await openChat();

    expect(recorder.state.hasPrompted).toBe(false);
  });

  test('a denied microphone shows a hint that opens the settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await openChat({ grantsPermission: false });
    await switchToVoice();

    await pressControl('Open settings');

    expect(screen.getByText(/Microphone access is off/)).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalled();
  });
});
