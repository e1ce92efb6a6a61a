import { AudioModule, getRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { nativeRecorder } from '@/adapters/recorder';

const mockRecorder = {
  uri: 'file:///cache/recording.m4a',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  getStatus: () => ({ durationMillis: 1200, metering: -20 }),
  stop: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/build/RecordingConstants'),
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  getRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['has not been asked', { granted: false, canAskAgain: true }, true],
  ['has allowed it', { granted: true, canAskAgain: true }, false],
  ['has denied it for good', { granted: false, canAskAgain: false }, false],
])('needsPermissionPrompt when the user %s', async (_name, permission, expected) => {
  (getRecordingPermissionsAsync as jest.Mock).mockResolvedValue(permission);

  expect(await nativeRecorder.needsPermissionPrompt()).toBe(expected);
});

test('it records metered mono AAC', async () => {
  await nativeRecorder.startRecording();

  const codec = Platform.OS === 'ios' ? { outputFormat: 'aac ' } : { audioEncoder: 'aac' };
  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ ...codec, numberOfChannels: 1, isMeteringEnabled: true }),
  );
});

test('the status has the duration and the input level', async () => {
  const recording = await nativeRecorder.startRecording();

  expect(recording.getStatus()).toEqual({ durationMs: 1200, decibels: -20 });
});

test('stopping returns the file as an upload part', async () => {
  const recording = await nativeRecorder.startRecording();

  expect(await recording.stop()).toEqual({
    uri: mockRecorder.uri,
    name: 'recording.m4a',
    type: 'audio/mp4',
  });
});

test('the audio session allows recording only until it stops', async () => {
  await (await nativeRecorder.startRecording()).stop();

  const modes = jest.mocked(setAudioModeAsync).mock.calls.map(([mode]) => mode.allowsRecording);
  expect(modes).toEqual([true, false]);
});

test('the screen stays on until the recording stops', async () => {
  const recording = await nativeRecorder.startRecording();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await recording.stop();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('a recorder that cannot start is released', async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('microphone in use'));

  await expect(nativeRecorder.startRecording()).rejects.toThrow('microphone in use');

  expect(mockRecorder.release).toHaveBeenCalled();
});

test('a recorder that cannot stop is released', async () => {
  const recording = await nativeRecorder.startRecording();
  mockRecorder.stop.mockRejectedValueOnce(new Error('stop failed'));

  await expect(recording.stop()).rejects.toThrow('stop failed');

  expect(mockRecorder.release).toHaveBeenCalled();
});
