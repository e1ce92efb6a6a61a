import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

/** The layout that the queue, report and content cards share. */
export const cardStyles = StyleSheet.create({
  card: { gap: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  action: { flex: 1 },
});
