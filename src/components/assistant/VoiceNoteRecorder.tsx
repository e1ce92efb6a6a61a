import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { AssistantStatus } from '@/lib/api/assistant';

import { ChoiceButtons } from './ChoiceButtons';
import { LevelMeter } from './LevelMeter';
import { QuotaText } from './QuotaText';
import { useVoiceInput } from './useVoiceInput';
import { VoiceInputNotice } from './VoiceInputNotice';

type VoiceNoteRecorderProps = {
  status: AssistantStatus;
  onTranscript: (transcript: string) => void;
};

/** Tap to start and tap to finish, which suits a minute of speech better than holding a button. */
export function VoiceNoteRecorder({ status, onTranscript }: VoiceNoteRecorderProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const voice = useVoiceInput(onTranscript);
  const hasQuota = status.remainingTranscriptions > 0;

  async function startRecording(): Promise<void> {
    if (await voice.requestPermission()) voice.startRecording();
  }

  // Before the first system prompt, the sheet stays idle so that its explanation is read first.
  const startIfPermitted = useEffectEvent(async () => {
    if (hasQuota && !(await voice.needsPermissionPrompt())) await startRecording();
  });
  useEffect(() => void startIfPermitted(), []);

  function getStartLabel(): string {
    if (voice.isTranscribing) return t('voice.transcribing');
    return t(voice.transcriptionError ? 'voiceNote.restart' : 'voiceNote.start');
  }

  return (
    <>
      <Card style={styles.card}>
        {voice.progress ? (
          <LevelMeter progress={voice.progress} />
        ) : (
          <IconTile icon="mic" size={64} />
        )}
        <Text variant="secondary" color="textMuted" align="center">
          {voice.progress ? t('voiceNote.suggestion') : t('voiceNote.explanation')}
        </Text>
      </Card>
      <VoiceInputNotice voice={voice} />
      <QuotaText status={status} remainingCount={status.remainingTranscriptions} />
      {voice.progress ? (
        <ChoiceButtons
          secondary={{ label: t('common:actions.cancel'), onPress: voice.cancelRecording }}
          primary={{ label: t('voiceNote.finish'), icon: 'stop', onPress: voice.finishRecording }}
        />
      ) : (
        <Button
          variant={voice.transcriptionError ? 'secondary' : 'primary'}
          icon="mic"
          label={getStartLabel()}
          loading={voice.isTranscribing}
          disabled={!hasQuota}
          onPress={startRecording}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, minHeight: 176 },
});
