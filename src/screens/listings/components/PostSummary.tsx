import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ListingCategory } from '@/constants/categories';
import { spacing } from '@/constants/theme';

import { ListingCover } from './ListingCover';

type PostSummaryProps = {
  category: ListingCategory;
  title: string;
  coverUrl: string | undefined;
  details: string;
  tag: ReactNode;
  onPress: () => void;
};

/** The top of a card for one of the user's own listings or drafts. */
export function PostSummary({
  category,
  title,
  coverUrl,
  details,
  tag,
  onPress,
}: PostSummaryProps) {
  return (
    <Touchable onPress={onPress} style={styles.summary}>
      <ListingCover size={60} category={category} title={title} url={coverUrl} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text weight="semibold" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {tag}
        </View>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
