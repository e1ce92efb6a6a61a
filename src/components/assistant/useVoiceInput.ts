import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { LocalFile } from '@/adapters/upload';
import { useTranscribeRecording } from '@/lib/api/assistant';

import {
  startRecordingSession,
  type RecordingFault,
  type RecordingProgress,
  type RecordingSession,
} from './recordingSession';

export type VoiceInput = ReturnType<typeof useVoiceInput>;

/**
 * Records speech and passes its transcript to `onTranscript`. After a failed transcription the
 * recording is kept for `retryTranscription`, until the next recording or until the component unmounts.
 */
export function useVoiceInput(onTranscript: (transcript: string) => void) {
  const { recorder } = useAdapters();
  const transcription = useTranscribeRecording();
  const session = useRef<RecordingSession | null>(null);
  const isMounted = useRef(false);
  const [progress, setProgress] = useState<RecordingProgress | null>(null);
  const [fault, setFault] = useState<RecordingFault | 'microphoneDenied' | null>(null);
  const [file, setFile] = useState<LocalFile | null>(null);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      void session.current?.cancel();
    };
  }, []);
  useEffect(() => (file ? () => recorder.deleteRecording(file) : undefined), [file, recorder]);

  // An effect, unlike a mutation callback, sees the text that the user typed in the meantime.
  const deliverTranscript = useEffectEvent(onTranscript);
  const transcript = transcription.data?.text;
  useEffect(() => {
    if (transcript !== undefined) deliverTranscript(transcript);
  }, [transcript]);

  function transcribeFile(recording: LocalFile): void {
    setFile(recording);
    transcription.mutate(recording, { onSuccess: () => setFile(null) });
  }

  function takeSession(): RecordingSession | null {
    const current = session.current;
    session.current = null;
    setProgress(null);
    return current;
  }

  async function finishRecording(): Promise<void> {
    const result = await takeSession()?.finish();
    if (!result) return;
    if ('file' in result) transcribeFile(result.file);
    else setFault(result.fault);
  }

  function startRecording(): void {
    // A permission request can outlast the component, and nothing would stop that recording.
    if (session.current || !isMounted.current) return;
    transcription.reset();
    setFile(null);
    setFault(null);
    setProgress({ durationMs: 0, levels: [] });
    session.current = startRecordingSession(recorder, {
      onProgress: setProgress,
      onEnd: () => void finishRecording(),
    });
  }

  async function requestPermission(): Promise<boolean> {
    const isGranted = await recorder.requestPermission();
    setFault(isGranted ? null : 'microphoneDenied');
    return isGranted;
  }

  function openSettings(): Promise<void> {
    // The user can grant the permission there, and Android then resumes the app as it was.
    setFault(null);
    return Linking.openSettings();
  }

  return {
    /** Null unless recording. */
    progress,
    fault,
    isTranscribing: transcription.isPending,
    transcriptionError: transcription.error,
    needsPermissionPrompt: () => recorder.needsPermissionPrompt(),
    requestPermission,
    openSettings,
    startRecording,
    finishRecording: () => void finishRecording(),
    cancelRecording: () => void takeSession()?.cancel(),
    retryTranscription: () => file && transcribeFile(file),
  };
}
