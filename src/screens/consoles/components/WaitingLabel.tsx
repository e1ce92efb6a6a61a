import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

/** Takes the main button's position while the next step is another party's. */
export function WaitingLabel({ label }: { label: string }) {
  return (
    <View style={styles.container}>
      <Icon name="time-outline" size={18} color="textMuted" />
      <Text variant="secondary" weight="medium" color="textMuted" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
