import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';

export const POST_COVER_SIZE = 60;

type PostSummaryProps = {
  cover: ReactNode;
  title: string;
  details: string;
  tag: ReactNode;
  onPress: () => void;
  /** Shown below the title, such as a price. */
  children?: ReactNode;
};

/** The top of a card for one of the user's own listings, products or drafts. */
export function PostSummary({ cover, title, details, tag, onPress, children }: PostSummaryProps) {
  const isNarrow = useIsNarrow();
  return (
    <Touchable onPress={onPress} style={styles.summary}>
      {cover}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text weight="semibold" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {!isNarrow && tag}
        </View>
        {children}
        <View style={styles.detailsRow}>
          {isNarrow && tag}
          <Text variant="caption" color="textMuted" style={styles.details}>
            {details}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

/** The buttons at the bottom of such a card. */
export function PostActions({ children }: { children: ReactNode }) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  detailsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  details: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
