import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

type SectionHeaderProps = { title: string; size?: 'regular' | 'small'; trailing?: ReactNode };

export function SectionHeader({ title, size = 'regular', trailing }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={size === 'small' ? 'cardTitle' : 'section'}
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
