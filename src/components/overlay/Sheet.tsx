import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldScrollerContext, useFieldScrolling } from '@/components/form/useFieldScrolling';
import { BottomBar } from '@/components/layout/BottomBar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { ModalWindow } from './ModalWindow';
import { useOverlayTransition } from './useOverlayTransition';

const SLIDE_DISTANCE = 80;

type SheetProps = {
  visible: boolean;
  /** Called for the close button, the backdrop and the causes that ModalWindow lists. */
  onClose: () => void;
  /** Called once the sheet is gone. Open another sheet or a system picker from here. */
  onClosed?: () => void;
  title: string;
  /** Scrolls when it does not fit. Mounted only while the sheet is open, so its state resets. */
  children: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. Put the primary button here. */
  footer?: ReactNode;
};

export function Sheet({ visible, onClose, onClosed, title, children, footer }: SheetProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isPresented, progress } = useOverlayTransition(visible);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  // Closing would discard the typed text of someone who only meant to hide the keyboard.
  function dismissKeyboardOrClose() {
    if (KeyboardController.isVisible()) void KeyboardController.dismiss();
    else onClose();
  }

  return (
    <ModalWindow
      transparent
      visible={isPresented}
      isClosing={!visible}
      onClose={onClose}
      onClosed={onClosed}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable
          aria-hidden
          testID="sheet-backdrop"
          onPress={dismissKeyboardOrClose}
          style={{ flex: 1, minHeight: insets.top + spacing.xl }}
        />
        <Animated.View
          style={[styles.panel, !footer && { paddingBottom: insets.bottom }, panelStyle]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="cardTitle" weight="bold" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="textMuted"
              label={t('actions.dismiss')}
              onPress={onClose}
            />
          </View>
          <SheetContent>{children}</SheetContent>
          {footer ? <BottomBar>{footer}</BottomBar> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}

function SheetContent({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { scrollViewRef, contentRef, fieldScroller, scrollToFocusedField } =
    useFieldScrolling<ScrollView>();
  return (
    <ScrollView
      ref={scrollViewRef}
      testID="sheet-content"
      keyboardShouldPersistTaps="handled"
      // The keyboard shrinks this view, which can leave the focused field below its edge.
      onLayout={scrollToFocusedField}
      style={styles.scroller}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FieldScrollerContext value={fieldScroller}>{children}</FieldScrollerContext>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: `0 -1px 0 ${colors.border}`,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: 6,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  scroller: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
