import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, type Tone } from '@/constants/theme';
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
  const textColor = { color: foreground };
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: background }, style]}
    >
      <Ionicons name={icon} size={18} color={foreground} aria-hidden />
      <View style={styles.texts}>
        {title ? (
          <Text variant="secondary" weight="semibold" style={textColor}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" style={textColor}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable hitSlop={spacing.md} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="secondary" weight="bold" align="right" style={textColor}>
            {action.label}
          </Text>
        </Touchable>
      )}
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
  texts: { flex: 1 },
  action: { maxWidth: '35%' },
});
