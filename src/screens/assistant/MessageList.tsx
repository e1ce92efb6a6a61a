import { useEffect, useRef } from 'react';
import {
  ActivityIndicator,
  FlatList,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ListRenderItemInfo,
} from 'react-native';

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

/** The list is inverted, so that the newest message stays above the keyboard as older pages load. */
export function MessageList({
  messages,
  pendingQuestion,
  isLoadingOlder,
  onLoadOlder,
}: MessageListProps) {
  const { colors } = useTheme();
  const list = useRef<FlatList<ChatMessage>>(null);
  const viewportHeight = useRef(0);
  const isAwaitingReply = useRef(false);

  useEffect(() => {
    if (pendingQuestion === undefined) return;
    isAwaitingReply.current = true;
    list.current?.scrollToOffset({ offset: 0 });
  }, [pendingQuestion]);

  /** A new reply that is taller than the list would otherwise show its end. */
  function scrollToReplyStart({ nativeEvent }: LayoutChangeEvent): void {
    if (!isAwaitingReply.current) return;
    isAwaitingReply.current = false;
    const offset = nativeEvent.layout.height + 2 * spacing.md - viewportHeight.current;
    if (offset > 0) list.current?.scrollToOffset({ offset, animated: false });
  }

  function renderMessage({ item, index }: ListRenderItemInfo<ChatMessage>) {
    if (item.role === 'user') return <QuestionBubble text={item.text} />;
    return (
      <View onLayout={index === 0 ? scrollToReplyStart : undefined}>
        <ReplyBubble text={item.text} />
      </View>
    );
  }

  return (
    <FlatList
      ref={list}
      inverted
      data={messages}
      renderItem={renderMessage}
      onLayout={({ nativeEvent }) => (viewportHeight.current = nativeEvent.layout.height)}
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
