import { useEffect, useRef } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ChatMessage } from '@/lib/api/assistant';

import { PendingReplyBubble, QuestionBubble, ReplyBubble } from './MessageBubbles';

type MessageListProps = {
  /** Newest first. */
  messages: ChatMessage[];
  pendingQuestion?: string;
  isLoadingOlder: boolean;
  onLoadOlder: () => void;
};

function renderMessage({ item }: { item: ChatMessage }) {
  return item.role === 'user' ? (
    <QuestionBubble text={item.text} />
  ) : (
    <ReplyBubble text={item.text} />
  );
}

/** The list is inverted, so that the newest message stays above the keyboard as older pages load. */
export function MessageList({
  messages,
  pendingQuestion,
  isLoadingOlder,
  onLoadOlder,
}: MessageListProps) {
  const { colors } = useTheme();
  const list = useRef<FlatList<ChatMessage>>(null);

  useEffect(() => {
    if (pendingQuestion !== undefined) list.current?.scrollToOffset({ offset: 0 });
  }, [pendingQuestion]);

  return (
    <FlatList
      ref={list}
      inverted
      data={messages}
      renderItem={renderMessage}
      onEndReached={onLoadOlder}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        pendingQuestion === undefined ? null : (
          <View style={styles.pendingExchange}>
            <QuestionBubble text={pendingQuestion} />
            <PendingReplyBubble />
          </View>
        )
      }
      ListFooterComponent={isLoadingOlder ? <ActivityIndicator color={colors.textMuted} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, flex-end puts a short conversation at the top of the screen.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pendingExchange: { gap: spacing.md },
});
