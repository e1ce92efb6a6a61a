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
