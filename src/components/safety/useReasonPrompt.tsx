import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/overlay/ReasonSheet';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { getErrorMessage, hasErrorStatus } from '@/lib/api/errors';

/** Each kind has its title, message, presets and labels under `moderation:prompts`. */
export type PromptKind =
  | 'report'
  | 'reportStore'
  | 'reportUser'
  | 'reject'
  | 'rejectSocial'
  | 'rejectProfile'
  | 'takeDown'
  | 'suspend'
  | 'resetProfile';

type Prompt = { kind: PromptKind; submit: (reason: string) => Promise<unknown> };

/**
 * Returns a function that asks for a reason and submits it, and the sheet to render.
 * `submit` closes over its target, so a list that reloads under the open sheet cannot redirect it.
 */
export function useReasonPrompt() {
  const { t } = useTranslation('moderation');
  const [prompt, setPrompt] = useState<Prompt>();
  const [isVisible, setIsVisible] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function promptForReason(kind: PromptKind, submit: Prompt['submit']) {
    setPrompt({ kind, submit });
    setErrorMessage(undefined);
    setIsVisible(true);
  }

  async function submitReason({ kind, submit }: Prompt, reason: string) {
    setIsSubmitting(true);
    try {
      await submit(reason);
      setIsVisible(false);
      showToast(t(`prompts.${kind}.done`));
    } catch (error) {
      // A retry cannot overcome these refusals. Any other keeps the sheet and the typed reason.
      if (hasErrorStatus(error, 404) || hasErrorStatus(error, 409)) {
        setIsVisible(false);
        showErrorToast(error);
      } else {
        setErrorMessage(getErrorMessage(error));
      }
    }
    setIsSubmitting(false);
  }

  const reasonSheet = prompt && (
    <ReasonSheet
      visible={isVisible}
      onClose={() => setIsVisible(false)}
      title={t(`prompts.${prompt.kind}.title`)}
      message={t(`prompts.${prompt.kind}.message`)}
      presets={Object.values(t(`prompts.${prompt.kind}.presets`, { returnObjects: true }))}
      submitLabel={t(`prompts.${prompt.kind}.submit`)}
      destructive={!prompt.kind.startsWith('report')}
      loading={isSubmitting}
      error={errorMessage}
      onSubmit={(reason) => void submitReason(prompt, reason)}
    />
  );
  return { promptForReason, reasonSheet };
}
