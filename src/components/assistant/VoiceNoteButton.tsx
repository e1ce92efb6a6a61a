import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useConfig } from '@/lib/api/config';

import { AssistantSheet } from './AssistantSheet';
import { VoiceNoteRecorder } from './VoiceNoteRecorder';

type VoiceNoteButtonProps = {
  /** Receives the transcript alone; add it to the existing text with `joinLines`. */
  onTranscript: (transcript: string) => void;
};

/** Records and transcribes a voice note. Renders nothing when the server has no transcriber. */
export function VoiceNoteButton({ onTranscript }: VoiceNoteButtonProps) {
  const { t } = useTranslation('assistant');
  const isOnline = useIsOnline();
  const isAvailable = useConfig().data?.features.transcription;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function deliverTranscript(transcript: string): void {
    setIsSheetVisible(false);
    onTranscript(transcript);
  }

  if (!isAvailable) return null;
  return (
    <>
      <Button
        variant="tinted"
        size="small"
        icon="mic"
        label={t('voiceNote.action')}
        disabled={!isOnline}
        onPress={() => setIsSheetVisible(true)}
      />
      <AssistantSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('voiceNote.action')}
      >
        {(status) => <VoiceNoteRecorder status={status} onTranscript={deliverTranscript} />}
      </AssistantSheet>
    </>
  );
}
