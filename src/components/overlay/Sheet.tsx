import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { useOverlayTransition } from './useOverlayTransition';

const SLIDE_DISTANCE = 80;

type SheetProps = {
  visible: boolean;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Called once the sheet is gone. Open another sheet or a system picker from here. */
  onClosed?: () => void;
  title: string;
  /** Scrolls when it does not fit. Mounted only while the sheet is open, so its state resets. */
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
};

export function Sheet({ visible, onClose, onClosed, title, children, footer }: SheetProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isMounted, progress } = useOverlayTransition(visible, onClosed);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  if (!isMounted) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable
          aria-hidden
          onPress={onClose}
          style={{ flex: 1, minHeight: insets.top + spacing.xl }}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }, panelStyle]}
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
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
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
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
