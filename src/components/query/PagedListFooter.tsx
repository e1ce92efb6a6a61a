import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/hooks/useTheme';
import { getErrorMessage } from '@/lib/api/errors';

import type { QueryState } from './queryState';

/** The result of `usePagedQuery`, or of a `useQuery` whose data is a whole array. */
export type ListQueryState<Item> = QueryState<readonly Item[]> & {
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: (options?: { cancelRefetch?: boolean }) => Promise<unknown>;
};

export function PagedListFooter({ query }: { query: ListQueryState<unknown> }) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  // A whole array has no pages, so it needs no end marker.
  if (query.hasNextPage === undefined) return null;
  if (query.isFetchNextPageError && !query.isFetching && isOnline) {
    const retryAction = { label: t('actions.retry'), onPress: () => query.fetchNextPage?.() };
    return <Notice tone="danger" message={getErrorMessage(query.error)} action={retryAction} />;
  }
  return (
    <View style={styles.footer}>
      {query.hasNextPage && isOnline ? (
        <ActivityIndicator aria-label={t('states.loadingMore')} color={colors.textMuted} />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          {t(query.hasNextPage ? 'offline.moreWhenOnline' : 'states.endOfList')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: 44, justifyContent: 'center', padding: spacing.sm },
});
