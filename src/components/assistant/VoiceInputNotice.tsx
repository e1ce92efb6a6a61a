import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/overlay/toast';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getErrorMessage, hasErrorStatus } from '@/lib/api/errors';

import type { VoiceInput } from './useVoiceInput';

/** Explains why the last voice input produced no text, and offers the remedy. */
export function VoiceInputNotice({ voice }: { voice: VoiceInput }) {
  const { t } = useTranslation(['assistant', 'common']);
  const { fault, transcriptionError } = voice;
  const errorMessage = transcriptionError ? getErrorMessage(transcriptionError) : undefined;
  const message = fault ? t(`voice.faults.${fault}`) : errorMessage;
  useAnnouncement(message);
  if (!message) return null;

  if (fault === 'microphoneDenied') {
    const action = {
      label: t('common:actions.openSettings'),
      onPress: () => voice.openSettings().catch(showErrorToast),
    };
    return <Notice icon="mic-off" message={message} action={action} />;
  }
  if (fault) return <Notice icon="mic" message={message} />;

  // The same recording would be refused again, as would any request beyond the quota.
  const isRefused = [422, 429].some((status) => hasErrorStatus(transcriptionError, status));
  const retry = { label: t('common:actions.retry'), onPress: voice.retryTranscription };
  return <Notice tone="danger" message={message} action={isRefused ? undefined : retry} />;
}
