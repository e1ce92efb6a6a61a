import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlay/toast';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { MAX_AI_TEXT_LENGTH, useAssistantStatus, usePolishText } from '@/lib/api/assistant';
import { useConfig } from '@/lib/api/config';
import { countCharacters } from '@/lib/text';
import { formatClockTime } from '@/lib/time';

import { AssistantSheet } from './AssistantSheet';
import { ChoiceButtons } from './ChoiceButtons';
import { PolishComparison } from './PolishComparison';
import { QuotaText } from './QuotaText';

type PolishButtonProps = {
  text: string;
  /** Replaces the text: with the rewrite once the user confirms it, and with the original on undo. */
  onApply: (text: string) => void;
};

/** Offers an AI rewrite of `text`. Renders nothing when the server has no AI provider. */
export function PolishButton({ text, onApply }: PolishButtonProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const isOnline = useIsOnline();
  const isAvailable = useConfig().data?.features.assistant;
  const assistantStatus = useAssistantStatus().data;
  const needsConsent = assistantStatus?.hasConsent === false;
  const isQuotaUsed = assistantStatus?.remainingRequests === 0;
  const polish = usePolishText();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { variables: original = text, data: rewrite } = polish;

  function openSheet(): void {
    const length = countCharacters(text);
    if (length === 0) return showToast(t('polish.needsText'), 'info');
    if (length > MAX_AI_TEXT_LENGTH)
      return showToast(t('polish.tooLong', { max: MAX_AI_TEXT_LENGTH }), 'info');
    // Reopening the sheet for the same text shows the rewrite that was already paid for.
    const hasRewrite = original === text && (polish.isPending || polish.isSuccess);
    if (isQuotaUsed && !hasRewrite)
      return showToast(
        t('quota.used', { time: formatClockTime(assistantStatus.resetsAt) }),
        'info',
      );
    setIsSheetVisible(true);
    if (!needsConsent && !hasRewrite) polish.mutate(text);
  }

  function applyRewrite(): void {
    if (rewrite) onApply(rewrite.text);
    setIsSheetVisible(false);
  }

  if (!isAvailable) return null;

  const canUndo = rewrite?.text === text && original !== text;
  const trigger = canUndo
    ? ({ icon: 'arrow-undo', label: t('polish.undo'), onPress: () => onApply(original) } as const)
    : ({
        icon: 'sparkles',
        label: t('polish.action'),
        onPress: openSheet,
        disabled: !isOnline,
      } as const);
  const primaryAction = polish.isError
    ? {
        label: t('common:actions.retry'),
        onPress: () => polish.mutate(text),
        disabled: isQuotaUsed,
      }
    : { label: t('polish.apply'), onPress: applyRewrite, disabled: !rewrite };

  return (
    <>
      <Button variant="tinted" size="small" {...trigger} />
      <AssistantSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onConsent={() => polish.mutate(text)}
        title={t('polish.action')}
        footer={
          <ChoiceButtons
            secondary={{ label: t('polish.keep'), onPress: () => setIsSheetVisible(false) }}
            primary={primaryAction}
          />
        }
      >
        {(status) => (
          <>
            <PolishComparison original={original} polished={rewrite?.text} error={polish.error} />
            <QuotaText status={status} />
          </>
        )}
      </AssistantSheet>
    </>
  );
}
