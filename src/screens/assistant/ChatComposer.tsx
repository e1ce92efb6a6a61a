import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuotaText } from '@/components/assistant/QuotaText';
import { useVoiceInput } from '@/components/assistant/useVoiceInput';
import { VoiceInputNotice } from '@/components/assistant/VoiceInputNotice';
import { confirmAction } from '@/components/overlay/confirmAction';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { MAX_AI_TEXT_LENGTH, type AssistantStatus } from '@/lib/api/assistant';
import { getErrorMessage } from '@/lib/api/errors';
import { countCharacters } from '@/lib/text';

import { HoldToTalkButton } from './HoldToTalkButton';
import { QuestionInput } from './QuestionInput';
import { RecordingPanel } from './RecordingPanel';
import type { Chat } from './useChat';

export function ChatComposer({ status, chat }: { status: AssistantStatus; chat: Chat }) {
  const { t } = useTranslation(['assistant', 'common']);
  const isOnline = useIsOnline();
  const voice = useVoiceInput(chat.sendDraft);
  const [prefersVoice, setPrefersVoice] = useState(false);
  const [isCancelling, setIsCancelling] = useState(false);

  const length = countCharacters(chat.draft);
  const isTooLong = length > MAX_AI_TEXT_LENGTH;
  const isWaiting = chat.pendingQuestion !== undefined;
  const disabledReason = getDisabledReason();
  const canSend = !disabledReason && !isWaiting && length > 0 && !isTooLong;
  const canUseVoice = !disabledReason && status.remainingTranscriptions > 0;
  const isVoiceMode = prefersVoice && (canUseVoice || voice.progress !== null);
  const hasSendButton = !isVoiceMode || length > 0;

  function getDisabledReason(): string | undefined {
    if (!isOnline) return t('chat.disabled.offline');
    return status.remainingRequests === 0 ? t('chat.disabled.quota') : undefined;
  }

  async function switchToVoice(): Promise<void> {
    if (await voice.needsPermissionPrompt()) {
      const isConfirmed = await confirmAction({
        title: t('voice.permissionTitle'),
        message: t('voice.permissionReason'),
        confirmLabel: t('common:actions.continue'),
      });
      if (!isConfirmed) return;
    }
    setPrefersVoice(await voice.requestPermission());
  }

  const retry = { label: t('common:actions.retry'), onPress: chat.sendDraft };
  return (
    <>
      {chat.error && (
        <Notice
          tone="danger"
          message={getErrorMessage(chat.error)}
          action={canSend ? retry : undefined}
        />
      )}
      {isTooLong && (
        <Notice tone="danger" message={t('chat.tooLong', { length, max: MAX_AI_TEXT_LENGTH })} />
      )}
      <VoiceInputNotice voice={voice} />
      {prefersVoice && !disabledReason && !canUseVoice && <Notice message={t('voice.quotaUsed')} />}
      {voice.progress && <RecordingPanel progress={voice.progress} isCancelling={isCancelling} />}
      {isVoiceMode && length > 0 && (
        <Text variant="secondary" color="textMuted" numberOfLines={2}>
          {t('chat.draftPreview', { draft: chat.draft })}
        </Text>
      )}
      <View style={[styles.row, hasSendButton && styles.rowWithSendButton]}>
        {status.supportsVoice && (
          <IconButton
            icon={isVoiceMode ? 'keypad-outline' : 'mic-outline'}
            label={isVoiceMode ? t('chat.useKeyboard') : t('chat.useVoice')}
            disabled={disabledReason !== undefined || voice.progress !== null}
            onPress={isVoiceMode ? () => setPrefersVoice(false) : switchToVoice}
          />
        )}
        {isVoiceMode ? (
          <HoldToTalkButton
            voice={voice}
            disabled={isWaiting}
            isCancelling={isCancelling}
            onCancellingChange={setIsCancelling}
          />
        ) : (
          <QuestionInput
            value={chat.draft}
            onChangeText={chat.setDraft}
            disabledReason={disabledReason}
          />
        )}
        {hasSendButton && (
          <IconButton
            variant="filled"
            icon="arrow-up"
            label={t('chat.send')}
            disabled={!canSend}
            onPress={chat.sendDraft}
          />
        )}
      </View>
      <QuotaText status={status} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    marginLeft: -spacing.xs,
  },
  rowWithSendButton: { marginRight: -spacing.xs },
});
