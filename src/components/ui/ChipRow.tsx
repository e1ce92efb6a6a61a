import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Chip } from './Chip';

export type Choice<Value> = { value: Value; label: string; count?: number };

export function formatChoiceLabel({ label, count }: Choice<unknown>): string {
  return count ? `${label} ${count}` : label;
}

/** One scrolling line of chips. It spans the screen and applies the screen margin itself. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines, for use inside padded content. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

type ChipRowProps<Value> = {
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Lays the chips out as a ChipGroup instead of a ChipScroller. */
  wrap?: boolean;
};

/** A single choice among chips. */
export function ChipRow<Value>({ options, value, onChange, wrap = false }: ChipRowProps<Value>) {
  const Container = wrap ? ChipGroup : ChipScroller;
  return (
    <Container>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={formatChoiceLabel(option)}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  line: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
