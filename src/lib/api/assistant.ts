import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { LocalFile } from '@/adapters/upload';
import { useSession } from '@/state/session';

import { useAccountMutation } from './account';
import { api, type Schemas } from './client';
import { useConfig } from './config';
import { usePagedQuery, type Page } from './pagination';

export type AssistantStatus = Schemas['AiStatus'];
export type ChatMessage = Schemas['AiMessage'];

/** The server's limit for a question and for a text to polish, in code points. */
export const MAX_AI_TEXT_LENGTH = 1000;

const MIN_STATUS_INTERVAL_MS = 60_000;
/** Leaves a weak network time for the upload before the provider's 10 seconds. */
const TRANSCRIPTION_TIMEOUT_MS = 30_000;

const statusKey = ['assistant', 'status'];
const messagesKey = ['assistant', 'messages'];

function refreshStatus(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: statusKey });
}

/** The provider, the consent and today's quota. Refetches when the quota resets. */
export function useAssistantStatus() {
  const isSignedIn = useSession((session) => session.token !== null);
  const isUnavailable = useConfig().data?.features.assistant === false;
  return useQuery({
    queryKey: statusKey,
    queryFn: ({ signal }) => api.get('/ai/status', { signal }),
    enabled: isSignedIn && !isUnavailable,
    staleTime: 0,
    refetchInterval: ({ state: { data, dataUpdatedAt } }) =>
      data ? Math.max(Date.parse(data.resetsAt) - dataUpdatedAt, MIN_STATUS_INTERVAL_MS) : false,
    meta: { topics: ['account'], persist: true },
  });
}

export function useGrantAiConsent() {
  const queryClient = useQueryClient();
  return useAccountMutation(async () => {
    const account = await api.post('/me/ai-consent');
    await refreshStatus(queryClient);
    return account;
  });
}

export function useWithdrawAiConsent() {
  const queryClient = useQueryClient();
  return useAccountMutation(async () => {
    const account = await api.delete('/me/ai-consent');
    await refreshStatus(queryClient);
    return account;
  });
}

/** The chat history, newest first. */
export function useChatMessages() {
  return usePagedQuery({
    queryKey: messagesKey,
    fetchPage: (cursor, signal) => api.get('/ai/messages', { query: { cursor }, signal }),
    meta: { persist: true },
  });
}

function prependMessages(history: InfiniteData<Page<ChatMessage>>, messages: ChatMessage[]) {
  const addedIds = new Set(messages.map((message) => message.id));
  const pages = history.pages.map((page, index) => {
    const olderItems = page.items.filter((item) => !addedIds.has(item.id));
    return { ...page, items: index === 0 ? [...messages, ...olderItems] : olderItems };
  });
  return { ...history, pages };
}

/** `onFailure` receives the unanswered question, even after the screen has closed. */
export function useSendChatMessage(onFailure: (text: string) => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (text: string) => api.post('/ai/chat', { body: { text } }),
    onSuccess: ({ messages }) => {
      queryClient.setQueryData<InfiniteData<Page<ChatMessage>>>(
        messagesKey,
        (history) => history && prependMessages(history, messages),
      );
    },
    onError: (_error, text) => {
      onFailure(text);
      // The server may have answered although its response was lost.
      void queryClient.invalidateQueries({ queryKey: messagesKey });
    },
    onSettled: () => void refreshStatus(queryClient),
  });
}

export function useClearChatMessages() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/ai/messages'),
    onSuccess: () => queryClient.resetQueries({ queryKey: messagesKey }),
  });
}

export function usePolishText() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (text: string) => api.post('/ai/polish', { body: { text } }),
    onSettled: () => void refreshStatus(queryClient),
  });
}

export function useTranscribeRecording() {
  const queryClient = useQueryClient();
  const { upload } = useAdapters();
  return useMutation({
    mutationFn: async (file: LocalFile) =>
      api.post('/ai/transcribe', {
        body: await upload.createFormData(file),
        timeoutMs: TRANSCRIPTION_TIMEOUT_MS,
      }),
    onSettled: () => void refreshStatus(queryClient),
  });
}
