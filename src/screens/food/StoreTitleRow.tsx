import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoreImage } from '@/components/store/StoreImage';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

type StoreTitleRowProps = { store: { name: string; imageUrl?: string }; trailing?: ReactNode };

/** Names the store above a list of ordered dishes. */
export function StoreTitleRow({ store, trailing }: StoreTitleRowProps) {
  return (
    <View style={styles.row}>
      <StoreImage url={store.imageUrl} name={store.name} size={28} />
      <Text weight="bold" numberOfLines={1} style={styles.name}>
        {store.name}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
