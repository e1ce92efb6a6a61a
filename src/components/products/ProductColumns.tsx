import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

/** Lays product cards out in two columns, with equal heights in each row. */
export function ProductColumns({ children }: { children: ReactNode }) {
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((card) => (
          <View key={card.key} style={styles.cell}>
            {card}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { width: '50%', padding: spacing.md / 2 },
});
