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
      onPress: () => voice.openSettings().catch(showErrorToast),
    };
    return <Notice icon="mic-off" message={t('voice.faults.microphoneDenied')} action={action} />;
  }
  if (fault) return <Notice icon="mic" message={t(`voice.faults.${fault}`)} />;
  if (!transcriptionError) return null;

  // The same recording would be refused again, as would any request beyond the quota.
  const isRefused = [422, 429].some((status) => hasErrorStatus(transcriptionError, status));
  const retry = { label: t('common:actions.retry'), onPress: voice.retry };
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(transcriptionError)}
      action={isRefused ? undefined : retry}
    />
  );
}
