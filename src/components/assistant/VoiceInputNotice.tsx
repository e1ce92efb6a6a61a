import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/overlay/toast';
import { Notice } from '@/components/ui/Notice';
import { getErrorMessage, hasErrorStatus } from '@/lib/api/errors';

import type { VoiceInput } from './useVoiceInput';

/** Explains why the last voice input produced no text, and offers the remedy. */
export function VoiceInputNotice({ voice }: { voice: VoiceInput }) {
  const { t } = useTranslation(['assistant', 'common']);
  const { fault, transcriptionError } = voice;

  if (fault === 'microphoneDenied') {
    const action = {
      label: t('common:actions.openSettings'),
      onPress: () => Linking.openSettings().catch(showErrorToast),
    };
    return <Notice icon="mic-off" message={t('voice.faults.microphoneDenied')} action={action} />;
  }
  if (fault) return <Notice icon="mic" message={t(`voice.faults.${fault}`)} />;
  if (!transcriptionError) return null;

  const isRecordingRefused = hasErrorStatus(transcriptionError, 422);
  const retry = { label: t('common:actions.retry'), onPress: voice.retry };
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(transcriptionError)}
      action={isRecordingRefused ? undefined : retry}
    />
  );
}
