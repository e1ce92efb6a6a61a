import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { setRecordingAllowed } from './audioMode';
import { keepScreenAwake } from './keepScreenAwake';
import type { LocalFile } from './upload';

export interface RecordingStatus {
  durationMs: number;
  /** The input level in dBFS, from -160 (silence) to 0. Absent if the device reports none. */
  decibels?: number;
}

export interface ActiveRecording {
  getStatus(): RecordingStatus;
  /** Releases the microphone. The caller deletes the file. */
  stop(): Promise<LocalFile>;
}

export interface RecorderAdapter {
  /** True if `requestPermission` would show the system's prompt. */
  needsPermissionPrompt(): Promise<boolean>;
  /** Resolves to whether the microphone may be used. */
  requestPermission(): Promise<boolean>;
  startRecording(): Promise<ActiveRecording>;
  deleteRecording(file: LocalFile): void;
}

const PRESET = RecordingPresets.HIGH_QUALITY;

// Mono AAC for speech, about 240 KB a minute. The low preset would record AMR on Android.
const SPEECH_OPTIONS: RecordingOptions = {
  ...PRESET,
  // The native constructor reads the platform's format and encoder from the top level.
  ...(Platform.OS === 'ios' ? PRESET.ios : PRESET.android),
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await setRecordingAllowed(false);
}

async function stopRecorder(recorder: AudioRecorder): Promise<LocalFile> {
  try {
    await recorder.stop();
    if (!recorder.uri) throw new Error('AudioRecorder.uri is null after stop()');
    return { uri: recorder.uri, name: 'recording.m4a', type: 'audio/mp4' };
  } finally {
    await releaseRecorder(recorder);
  }
}

export const nativeRecorder: RecorderAdapter = {
  async needsPermissionPrompt() {
    const { granted, canAskAgain } = await getRecordingPermissionsAsync();
    return !granted && canAskAgain;
  },

  async requestPermission() {
    return (await requestRecordingPermissionsAsync()).granted;
  },

  async startRecording() {
    await setRecordingAllowed(true);
    const recorder = new AudioModule.AudioRecorder(SPEECH_OPTIONS);
    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      await releaseRecorder(recorder);
      throw error;
    }
    // expo-audio pauses the recorder when the screen locks, which a minute without a touch would cause.
    const allowScreenLock = keepScreenAwake('recorder');
    return {
      getStatus() {
        const { durationMillis, metering } = recorder.getStatus();
        return { durationMs: durationMillis, decibels: metering };
      },
      stop: () => stopRecorder(recorder).finally(allowScreenLock),
    };
  },

  deleteRecording({ uri }) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
