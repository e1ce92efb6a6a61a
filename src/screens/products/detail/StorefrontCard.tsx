import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { StoreImage } from '@/components/store/StoreImage';
import { ViewDetailsLabel } from '@/components/store/ViewDetailsLabel';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { IndustryEntry } from '@/lib/api/products';

export function StorefrontCard({ entry }: { entry: IndustryEntry }) {
  const navigation = useNavigation();
  // `pop` returns to the storefront if the user came from it, instead of stacking a second copy.
  const openStorefront = () =>
    navigation.navigate('ListingDetail', { listingId: entry.id }, { pop: true });
  return (
    <Card onPress={openStorefront} style={styles.card}>
      <StoreImage url={entry.coverUrl} name={entry.title} size={48} />
      <Text variant="secondary" weight="semibold" numberOfLines={2} style={styles.name}>
        {entry.title}
      </Text>
      <ViewDetailsLabel />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
