import { StyleSheet, View } from 'react-native';

import { spacing, type Hue } from '@/constants/theme';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type Explanation = { icon: IconName; hue: Hue; title: string; message: string };

/** The facts that the user should know before a decision, each with an icon. */
export function ExplanationCard({ items }: { items: Explanation[] }) {
  return (
    <Card style={styles.card}>
      {items.map(({ icon, hue, title, message }) => (
        <View key={title} style={styles.item}>
          <IconTile icon={icon} hue={hue} size={40} />
          <View style={styles.texts}>
            <Text weight="semibold">{title}</Text>
            <Text variant="secondary" color="textMuted">
              {message}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  item: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
