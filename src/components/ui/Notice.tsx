import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, type Tone } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTheme } from '@/hooks/useTheme';

import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export type Action = { label: string; onPress: () => void };

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
};

export function Notice({
  message,
  title,
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  action,
  style,
}: NoticeProps) {
  const { foreground, background } = useTheme().tones[tone];
  const isNarrow = useIsNarrow();
  const textColor = { color: foreground };
  const actionButton = action && (
    <Touchable
      hitSlop={spacing.md}
      onPress={() => action.onPress()}
      style={isNarrow ? styles.actionBelow : styles.actionBeside}
    >
      <Text variant="secondary" weight="bold" align="right" style={textColor}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: background }, style]}
    >
      <Ionicons name={icon} size={18} color={foreground} aria-hidden style={styles.icon} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="secondary" weight="semibold" style={textColor}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" style={textColor}>
          {message}
        </Text>
        {isNarrow && actionButton}
      </View>
      {!isNarrow && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  icon: { alignSelf: 'flex-start', marginTop: 1 },
  texts: { flex: 1 },
  actionBeside: { maxWidth: '35%' },
  actionBelow: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
