import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { confirmAction } from '@/components/overlay/confirmAction';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { QueryView } from '@/components/query/QueryView';
import { IconButton } from '@/components/ui/IconButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useChatMessages, useClearChatMessages, type AssistantStatus } from '@/lib/api/assistant';

import { ChatComposer } from './ChatComposer';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageList } from './MessageList';
import { SuggestedPrompts } from './SuggestedPrompts';
import { useChat } from './useChat';

export function ChatView({ status }: { status: AssistantStatus }) {
  const { t } = useTranslation('assistant');
  const isOnline = useIsOnline();
  const chat = useChat();
  const history = useChatMessages();
  const clearing = useClearChatMessages();

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('history.clearTitle'),
      message: t('history.clearText'),
      confirmLabel: t('history.clearConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    clearing.mutate(undefined, {
      onSuccess: () => showToast(t('history.cleared')),
      onError: showErrorToast,
    });
  }

  function loadOlderMessages(): void {
    if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
  }

  const clearButton = (
    <IconButton
      icon="trash-outline"
      size={22}
      label={t('history.clear')}
      disabled={!isOnline || clearing.isPending || chat.pendingQuestion !== undefined}
      onPress={confirmClearing}
    />
  );
  return (
    <Screen
      avoidKeyboard
      title={t('title')}
      offlineMessage={t('offline')}
      headerRight={history.data?.length ? clearButton : undefined}
      footer={<ChatComposer status={status} chat={chat} />}
    >
      <QueryView query={history} skeleton={<ChatSkeleton />}>
        {(messages) =>
          messages.length === 0 && chat.pendingQuestion === undefined ? (
            <SuggestedPrompts
              disabled={!isOnline || status.remainingRequests === 0}
              onSelect={chat.sendDraft}
            />
          ) : (
            <MessageList
              messages={messages}
              pendingQuestion={chat.pendingQuestion}
              isLoadingOlder={history.isFetchingNextPage}
              onLoadOlder={loadOlderMessages}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
