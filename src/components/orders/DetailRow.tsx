import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

type DetailRowProps = { label: string; value: string; testID?: string };

/** One line of a receipt: a muted label and a right-aligned value. */
export function DetailRow({ label, value, testID }: DetailRowProps) {
  return (
    <View accessible testID={testID} style={styles.row}>
      <Text variant="secondary" color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text variant="secondary" align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  label: { flex: 1 },
  value: { maxWidth: '70%', fontVariant: ['tabular-nums'] },
});
