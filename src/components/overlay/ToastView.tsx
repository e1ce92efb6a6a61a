import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { hideToast, useToastStore } from './toast';

const APPEARANCES = {
  success: { icon: 'checkmark-circle', color: 'success', durationMs: 2500 },
  info: { icon: 'information-circle', color: 'accent', durationMs: 3500 },
  error: { icon: 'alert-circle', color: 'danger', durationMs: 5000 },
} as const;

/** Renders the message passed to `showToast`. */
export function ToastView() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, APPEARANCES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { icon, color } = APPEARANCES[toast.tone];
  const content = (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <View testID="toast" style={styles.toast}>
        <Icon name={icon} color={color} />
        <Text variant="secondary" weight="medium" style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
  if (Platform.OS !== 'ios') return content;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: isDark ? colors.surfaceRaised : colors.surface,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
  message: { flexShrink: 1 },
}));
