import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';

import { setRecordingAllowed } from '@/adapters/audioMode';
import { nativeOrderAlert } from '@/adapters/orderAlert';

const mockPlayer = {
  loop: false,
  playing: false,
  play: () => void (mockPlayer.playing = true),
  pause: () => void (mockPlayer.playing = false),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

async function startRinging() {
  const stopRinging = nativeOrderAlert.startRinging();
  await jest.advanceTimersByTimeAsync(0);
  return stopRinging;
}

beforeEach(async () => {
  await setRecordingAllowed(false);
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(Vibration, 'vibrate').mockImplementation();
  jest.spyOn(Vibration, 'cancel').mockImplementation();
  Object.assign(mockPlayer, { loop: false, playing: false });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('the chime plays in a loop', async () => {
  await startRinging();

  expect(mockPlayer).toMatchObject({ loop: true, playing: true });
});

test('the silent switch does not mute the chime', async () => {
  await startRinging();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    allowsRecording: false,
    playsInSilentMode: true,
  });
});

test('an alert that starts during a recording keeps recording allowed', async () => {
  await setRecordingAllowed(true);

  await startRinging();

  expect(setAudioModeAsync).toHaveBeenNthCalledWith(2, {
    allowsRecording: true,
    playsInSilentMode: true,
  });
});

test('the player leaves the audio session active for a recording', async () => {
  await startRinging();

  expect(jest.mocked(createAudioPlayer).mock.lastCall?.[1]).toEqual({
    keepAudioSessionActive: true,
  });
});

test('the chime plays when the audio mode is refused', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('audio session is busy'));

  await startRinging();

  expect(mockPlayer.playing).toBe(true);
});

test('the chime resumes after the system paused it', async () => {
  await startRinging();
  mockPlayer.pause();

  await jest.advanceTimersByTimeAsync(3000);

  expect(mockPlayer.playing).toBe(true);
});

test('the vibration repeats until the alert stops', async () => {
  const stopRinging = await startRinging();
  await jest.advanceTimersByTimeAsync(3000);

  stopRinging();
  await jest.advanceTimersByTimeAsync(9000);

  expect(Vibration.vibrate).toHaveBeenCalledTimes(2);
});

test('stopping pauses and releases the player', async () => {
  (await startRinging())();

  expect(mockPlayer.playing).toBe(false);
  expect(mockPlayer.release).toHaveBeenCalled();
});

test('an alert that stops before the audio mode is set never plays', async () => {
  nativeOrderAlert.startRinging()();

  await jest.advanceTimersByTimeAsync(0);

  expect(mockPlayer.playing).toBe(false);
});

test('the wake lock is released under the tag that acquired it', () => {
  nativeOrderAlert.keepScreenAwake()();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('merchant-console');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('merchant-console');
});
