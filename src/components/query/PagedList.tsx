import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';

import { ListCell } from './ListCell';
import { PagedListFooter, type ListQueryState } from './PagedListFooter';
import { PullToRefresh } from './PullToRefresh';
import { QueryFallback, RefreshErrorNotice } from './QueryFallback';
import { getUsableData } from './queryState';

const CELL_GAP = spacing.md;

type PagedListProps<Item> = {
  query: ListQueryState<Item>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  keyExtractor: (item: Item) => string;
  empty: EmptyStateProps;
  skeleton?: ReactNode;
  /** Scrolls with the list and stays visible in every state. */
  header?: ReactNode;
  numColumns?: number;
  /** Cells are recycled only among items of one type. */
  getItemType?: (item: Item) => string;
  /** Replaces `query.refetch` for pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Extra space after the last item, to clear a floating button. */
  bottomPadding?: number;
  ref?: Ref<FlashListRef<Item>>;
  testID?: string;
};

/** A recycling list with the screen margin, every query state, pull to refresh and infinite scroll. */
export function PagedList<Item>({
  query,
  renderItem,
  empty,
  skeleton = <SkeletonRows />,
  header,
  onRefresh = query.refetch,
  bottomPadding = spacing.lg,
  ...listProps
}: PagedListProps<Item>) {
  const insets = useSafeAreaInsets();
  const items = getUsableData(query);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchNextPageError)
      query.fetchNextPage?.({ cancelRefetch: false });
  }

  return (
    <FlashList
      {...listProps}
      data={items ?? []}
      renderItem={({ item, index }) => <View style={styles.cell}>{renderItem(item, index)}</View>}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        <View style={styles.gutter}>
          {header ? <View style={styles.header}>{header}</View> : null}
          {items && !query.isFetchNextPageError && (
            <RefreshErrorNotice query={query} style={styles.notice} />
          )}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.gutter}>
          {items ? <EmptyState {...empty} /> : <QueryFallback query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        <View style={styles.gutter}>
          {items?.length ? <PagedListFooter query={query} /> : null}
        </View>
      }
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // With the default, items that a refresh prepends would stay above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg - CELL_GAP / 2,
        paddingTop: spacing.xs,
        paddingBottom: insets.bottom + bottomPadding,
      }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingHorizontal: CELL_GAP / 2, paddingBottom: CELL_GAP },
  gutter: { paddingHorizontal: CELL_GAP / 2 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  notice: { marginBottom: spacing.md },
});
