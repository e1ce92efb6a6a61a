import type { RecorderAdapter } from '@/adapters/recorder';
import type { LocalFile } from '@/adapters/upload';

/** A WAV header without samples, which is enough for the server's format check. */
const RECORDING: LocalFile = {
  uri: 'data:audio/wav;base64,UklGRiQAAABXQVZFZm10IBAAAAABAAEAgD4AAAB9AAACABAAZGF0YQAAAAA=',
  name: 'recording.wav',
  type: 'audio/wav',
};
const SPEECH_DECIBELS = [-34, -18, -9, -22, -14, -6, -28, -12, -20, -38, -16];
const SILENCE_DECIBELS = -70;

export interface FakeRecorderState {
  /** The user's answer to the system prompt. */
  grantsPermission: boolean;
  hasPrompted: boolean;
  isSilent: boolean;
  /** Replaces the elapsed time that a recording reports. */
  durationMs?: number;
  isRecording: boolean;
  storedFileCount: number;
}

export type FakeRecorder = RecorderAdapter & { state: FakeRecorderState };

export function createFakeRecorder(initialState?: Partial<FakeRecorderState>): FakeRecorder {
  const state: FakeRecorderState = {
    grantsPermission: true,
    hasPrompted: false,
    isSilent: false,
    isRecording: false,
    storedFileCount: 0,
    ...initialState,
  };
  return {
    state,
    needsPermissionPrompt: async () => !state.hasPrompted,
    async requestPermission() {
      state.hasPrompted = true;
      return state.grantsPermission;
    },
    async startRecording() {
      const startTime = performance.now();
      let sampleIndex = 0;
      state.isRecording = true;
      return {
        getStatus: () => ({
          durationMs: state.durationMs ?? performance.now() - startTime,
          decibels: state.isSilent
            ? SILENCE_DECIBELS
            : SPEECH_DECIBELS[sampleIndex++ % SPEECH_DECIBELS.length],
        }),
        async stop() {
          state.isRecording = false;
          state.storedFileCount += 1;
          return RECORDING;
        },
      };
    },
    deleteRecording() {
      state.storedFileCount -= 1;
    },
  };
}
