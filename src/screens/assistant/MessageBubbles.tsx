import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { copyText } from '@/components/ui/copyText';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

export function QuestionBubble({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.question]}>
      <Text selectable color="onFill">
        {text}
      </Text>
    </View>
  );
}

export function ReplyBubble({ text }: { text: string }) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  return (
    <AssistantBubble>
      <Text selectable>{text}</Text>
      <View style={styles.replyFooter}>
        <Text variant="caption" color="textMuted" style={styles.label}>
          {t('chat.generatedNotice')}
        </Text>
        <IconButton
          icon="copy-outline"
          size={18}
          color="textMuted"
          label={t('chat.copy')}
          onPress={() => copyText(text, t('chat.copied'))}
        />
      </View>
    </AssistantBubble>
  );
}

export function PendingReplyBubble() {
  const { t } = useTranslation('assistant');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <AssistantBubble>
      <View style={styles.pending}>
        <ActivityIndicator size="small" color={colors.accent} aria-hidden />
        <Text color="textMuted">{t('chat.thinking')}</Text>
      </View>
    </AssistantBubble>
  );
}

function AssistantBubble({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.replyRow}>
      <IconTile icon="sparkles" size={32} />
      <View style={[styles.bubble, styles.reply]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: radius.card },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.accentFill,
  },
  replyRow: { flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.lg },
  reply: { flexShrink: 1, borderTopLeftRadius: spacing.xs, backgroundColor: colors.surface },
  // The negative margins align the icon of the 44-point copy button with the bubble's padding.
  replyFooter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.md,
    marginBottom: -10,
  },
  label: { flexShrink: 1 },
  pending: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
