import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';

import { QueryFallback, RefreshErrorNotice } from './QueryFallback';
import { getUsableData, type QueryState } from './queryState';

type QueryViewProps<Data> = {
  query: QueryState<Data>;
  /** Shown during the first load, in the shape of the content. */
  skeleton: ReactNode;
  /** Shown when `isEmpty(data)` holds; by default, for an empty array. */
  empty?: EmptyStateProps;
  isEmpty?: (data: Data) => boolean;
  /** Replaces the default title of the 404 state. */
  removedTitle?: string;
  /** Adds the screen margin to the skeleton and the refresh error, for a parent without padding. */
  inset?: boolean;
  children: (data: Data) => ReactNode;
};

function isEmptyArray(data: unknown): boolean {
  return Array.isArray(data) && data.length === 0;
}

/** Renders a query's data, or its loading, empty, error, offline, removed or forbidden state. */
export function QueryView<Data>({
  query,
  skeleton,
  empty,
  isEmpty = isEmptyArray,
  removedTitle,
  inset = false,
  children,
}: QueryViewProps<Data>) {
  const data = getUsableData(query);
  const insetStyle = inset && styles.inset;
  if (data === undefined) {
    return (
      <QueryFallback
        query={query}
        removedTitle={removedTitle}
        skeleton={<View style={insetStyle}>{skeleton}</View>}
      />
    );
  }
  return (
    <>
      <RefreshErrorNotice query={query} style={insetStyle} />
      {empty && isEmpty(data) ? <EmptyState {...empty} /> : children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
