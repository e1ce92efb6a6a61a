import type { RecorderAdapter } from '@/adapters/recorder';
import type { LocalFile } from '@/adapters/upload';

export const MAX_RECORDING_MS = 60_000;
export const METER_BAR_COUNT = 32;

const MIN_RECORDING_MS = 700;
const SAMPLE_INTERVAL_MS = 100;
/** Speech near the microphone peaks above -30 dBFS; a quiet room stays below this. */
const SILENCE_DECIBELS = -45;

export interface RecordingProgress {
  durationMs: number;
  /** The most recent input levels from 0 to 1, oldest first. */
  levels: number[];
}

export type RecordingFault = 'tooShort' | 'silent' | 'recordingFailed';
export type RecordingResult = { file: LocalFile } | { fault: RecordingFault };

export interface RecordingSession {
  /** Stops the recording. An unusable one is deleted and reported as a fault. */
  finish(): Promise<RecordingResult>;
  cancel(): Promise<void>;
}

interface RecordingListeners {
  onProgress(progress: RecordingProgress): void;
  /** The recording has reached its maximum length or could not start; the caller finishes it. */
  onEnd(): void;
}

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(Math.max(1 - decibels / SILENCE_DECIBELS, 0), 1);
}

/** Returns at once, so that the session can be finished while the microphone is still starting. */
export function startRecordingSession(
  recorder: RecorderAdapter,
  { onProgress, onEnd }: RecordingListeners,
): RecordingSession {
  let progress: RecordingProgress = { durationMs: 0, levels: [] };
  let hasSound = false;
  let timer: ReturnType<typeof setInterval> | undefined;

  const startedRecording = recorder.startRecording().then((recording) => {
    timer = setInterval(() => {
      const { durationMs, decibels } = recording.getStatus();
      hasSound ||= decibels === undefined || decibels > SILENCE_DECIBELS;
      const levels = [...progress.levels, convertDecibelsToLevel(decibels)];
      progress = { durationMs, levels: levels.slice(-METER_BAR_COUNT) };
      onProgress(progress);
      if (durationMs >= MAX_RECORDING_MS - SAMPLE_INTERVAL_MS) onEnd();
    }, SAMPLE_INTERVAL_MS);
    return recording;
  });
  startedRecording.catch(onEnd);

  async function stopRecording(): Promise<LocalFile | undefined> {
    try {
      const recording = await startedRecording;
      clearInterval(timer);
      return await recording.stop();
    } catch {
      // The microphone is in use by a call or another app, which the caller reports as a fault.
      return undefined;
    }
  }

  return {
    async finish() {
      const file = await stopRecording();
      if (!file) return { fault: 'recordingFailed' };
      const isTooShort = progress.durationMs < MIN_RECORDING_MS;
      if (!isTooShort && hasSound) return { file };
      recorder.deleteRecording(file);
      return { fault: isTooShort ? 'tooShort' : 'silent' };
    },
    async cancel() {
      const file = await stopRecording();
      if (file) recorder.deleteRecording(file);
    },
  };
}
