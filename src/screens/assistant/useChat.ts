import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { MAX_AI_TEXT_LENGTH, useSendChatMessage } from '@/lib/api/assistant';
import { getErrorMessage } from '@/lib/api/errors';
import { joinLines } from '@/lib/joinLines';
import { countCharacters, trimText } from '@/lib/text';
import { createAccountStore } from '@/state/accountStore';

const draftStore = createAccountStore('assistant-draft', '');

export type Chat = ReturnType<typeof useChat>;

/** The draft and the question in flight. A question that fails returns to the draft. */
export function useChat() {
  const { t } = useTranslation('assistant');
  const [draft, setDraft] = draftStore.useValue();
  const request = useSendChatMessage((question) =>
    setDraft((current) => joinLines(question, current)),
  );

  function getAnnouncement(): string | undefined {
    if (request.isPending) return t('chat.thinking');
    if (request.error) return getErrorMessage(request.error);
    return request.data?.messages.find(({ role }) => role === 'assistant')?.text;
  }
  useAnnouncement(getAnnouncement());

  /** Sends the draft followed by `addition`. Text that cannot be sent now stays in the draft. */
  function sendDraft(addition = ''): void {
    const question = trimText(joinLines(draft, addition));
    const length = countCharacters(question);
    const canSend = !request.isPending && length > 0 && length <= MAX_AI_TEXT_LENGTH;
    setDraft(canSend ? '' : question);
    if (canSend) request.mutate(question);
  }

  return {
    draft,
    setDraft,
    sendDraft,
    pendingQuestion: request.isPending ? request.variables : undefined,
    error: request.error,
  };
}
