import { setAudioModeAsync } from 'expo-audio';

// The recorder and the order alert share one audio session. On iOS each call replaces the whole
// mode, and a mode without `allowsRecording` stops a recording in progress.
let allowsRecording = false;

/** Lets sound play despite the silent switch, and keeps a recording running. */
export function applyAudioMode(): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

export function setRecordingAllowed(isAllowed: boolean): Promise<void> {
  allowsRecording = isAllowed;
  return applyAudioMode();
}
