import { useId, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { useToastStore } from './toast';

const APPEARANCES = {
  success: { icon: 'checkmark-circle', color: 'success' },
  info: { icon: 'information-circle', color: 'accent' },
  error: { icon: 'alert-circle', color: 'danger' },
} as const;

/** The IDs of the mounted toast views, oldest first. */
const useViewIds = create<readonly string[]>(() => []);

function useIsNewestView(): boolean {
  const viewId = useId();
  useLayoutEffect(() => {
    useViewIds.setState((ids) => [...ids, viewId], true);
    return () => useViewIds.setState((ids) => ids.filter((id) => id !== viewId), true);
  }, [viewId]);
  return useViewIds((ids) => ids.at(-1) === viewId);
}

/**
 * Renders the message passed to `showToast`. A modal covers the root view, so each one mounts a
 * toast view of its own, and only the newest shows the message.
 */
export function ToastView() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const isNewestView = useIsNewestView();

  if (!toast || !isNewestView) return null;
  const { icon, color } = APPEARANCES[toast.tone];
  return (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <View testID="toast" style={styles.toast}>
        <Icon name={icon} color={color} />
        <Text variant="secondary" weight="medium" style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </View>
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
