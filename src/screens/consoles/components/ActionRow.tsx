import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

/** A card's buttons. Give the main one `actionStyles.main`, so that it takes the remaining width. */
export function ActionRow({ children }: { children: ReactNode }) {
  return <View style={actionStyles.row}>{children}</View>;
}

export const actionStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  main: { flex: 1 },
});
