import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const TILE_GAP = 6;

/** Lays its children out in equal columns that fill the available width. */
export function TileGrid({ columnCount, children }: { columnCount: number; children: ReactNode }) {
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile) => (
          <View
            key={tile.key}
            style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
          >
            {tile}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2 },
  cell: { padding: TILE_GAP / 2 },
});
