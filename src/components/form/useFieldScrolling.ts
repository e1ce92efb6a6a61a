import { createContext, useMemo, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

import { spacing } from '@/constants/theme';

type FieldScroller = {
  scrollToField: (field: View | null) => void;
  setFocusedField: (field: View | null) => void;
};

export const FieldScrollerContext = createContext<FieldScroller | null>(null);

/** Scrolls a scroll view to its fields. `contentRef` belongs on a non-collapsable view around them. */
export function useFieldScrolling<ScrollViewRef extends ScrollView>() {
  const scrollViewRef = useRef<ScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<View>(null);

  const fieldScroller = useMemo<FieldScroller>(
    () => ({
      scrollToField(field) {
        if (!contentRef.current) return;
        field?.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.lg) }),
        );
      },
      setFocusedField(field) {
        focusedField.current = field;
      },
    }),
    [],
  );

  return {
    scrollViewRef,
    contentRef,
    fieldScroller,
    scrollToFocusedField: () => fieldScroller.scrollToField(focusedField.current),
  };
}
