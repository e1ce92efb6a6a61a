import { useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Chip } from './Chip';

/** The distance from the left edge to which a pressed chip scrolls, so that its neighbours show. */
const PRESSED_CHIP_INSET = 120;

export type Choice<Value> = { value: Value; label: string; count?: number };

export function formatChoiceLabel({ label, count }: Choice<unknown>): string {
  return count ? `${label} ${count}` : label;
}

/** One scrolling line of chips. It spans the screen and applies the screen margin itself. */
export function ChipScroller({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      ref={ref}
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
  const scrollerRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<Value, number>());

  function selectValue(selectedValue: Value) {
    const offset = chipOffsets.current.get(selectedValue) ?? 0;
    scrollerRef.current?.scrollTo({ x: Math.max(offset - PRESSED_CHIP_INSET, 0) });
    onChange(selectedValue);
  }

  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      onLayout={(event) => chipOffsets.current.set(option.value, event.nativeEvent.layout.x)}
      label={formatChoiceLabel(option)}
      selected={option.value === value}
      onPress={() => selectValue(option.value)}
    />
  ));
  return wrap ? (
    <ChipGroup>{chips}</ChipGroup>
  ) : (
    <ChipScroller ref={scrollerRef}>{chips}</ChipScroller>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  line: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
