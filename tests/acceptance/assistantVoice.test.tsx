import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { State, type GestureStateChangeEvent } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FAKE_TRANSCRIPT } from '../support/assistantFixtures';
import { openChat } from '../support/assistantInteractions';
import { fillField, pressControl } from '../support/interactions';
import { failRequests, sentRequests } from '../support/mockServer';

const TRANSCRIPT_REPLY = new RegExp(`你的问题是：${FAKE_TRANSCRIPT}`);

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
  await screen.findByText('0:03 / 1:00');
  await emitGestureEvent('onFinalize', { state: State.END, translationY });
}

test('speech is transcribed and sent, and the recording is deleted', async () => {
  const { recorder } = await openChat();

  await recordQuestion();

  expect(await screen.findByText(/AI-generated/)).toBeOnTheScreen();
  expect(screen.getByText(FAKE_TRANSCRIPT)).toBeOnTheScreen();
  await waitFor(() => expect(recorder.state.storedFileCount).toBe(0));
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

  await waitFor(() =>
    expect(recorder.state).toMatchObject({ isRecording: false, storedFileCount: 0 }),
  );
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
  await screen.findByText(/Microphone access is off/);

  await pressControl('Open settings');

  expect(openSettings).toHaveBeenCalled();
});

test('the hint is gone on return from the settings', async () => {
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openChat({ grantsPermission: false });
  await switchToVoice();

  await pressControl('Open settings');

  await waitFor(() => expect(screen.queryByText(/Microphone access is off/)).toBeNull());
});

test('with VoiceOver, one double tap records and the next sends', async () => {
  await openChat();
  await switchToVoice();

  fireEvent(await screen.findByRole('button', { name: 'Hold to talk' }), 'accessibilityTap');
  await screen.findByText('0:03 / 1:00');
  fireEvent(screen.getByRole('button', { name: 'Release to send' }), 'accessibilityTap');

  expect(await screen.findByText(TRANSCRIPT_REPLY)).toBeOnTheScreen();
});

test('a transcription beyond the quota offers no retry', async () => {
  const refusal = { code: 'ai_transcription_quota_exceeded', message: 'No voice inputs left.' };
  failRequests('post', '/ai/transcribe', 429, refusal);
  await openChat();

  await recordQuestion();

  await screen.findByText(refusal.message);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
