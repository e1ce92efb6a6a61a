import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '@/components/layout/BottomBar';
import { Screen, type ScreenProps } from '@/components/layout/Screen';
import { spacing } from '@/constants/theme';

import { FieldScrollerContext, useFieldScrolling } from './useFieldScrolling';

type FormScreenProps = Pick<ScreenProps, 'title' | 'headerRight' | 'offlineMessage'> & {
  children: ReactNode;
  /** The submit area. It stays above the keyboard. */
  footer: ReactNode;
};

/** A scrolling form that keeps the focused field above the keyboard and scrolls to the first invalid field. */
export function FormScreen({ children, footer, ...screenProps }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const { scrollViewRef, contentRef, fieldScroller } =
    useFieldScrolling<KeyboardAwareScrollViewRef>();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - insets.bottom + 2 * spacing.lg}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <FieldScrollerContext value={fieldScroller}>{children}</FieldScrollerContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <BottomBar>{footer}</BottomBar>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
