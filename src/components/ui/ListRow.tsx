import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Muted text before the chevron. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  showChevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** Tells screen readers that this row is the chosen one. */
  selected?: boolean;
  testID?: string;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  showChevron = onPress !== undefined,
  destructive = false,
  disabled = false,
  selected,
  testID,
}: ListRowProps) {
  const style = [styles.row, disabled && styles.disabled];
  const content = (
    <>
      {icon && <Icon name={icon} color={destructive ? 'danger' : 'accent'} />}
      {leading}
      <View style={styles.titles}>
        <Text color={destructive ? 'danger' : 'text'}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {showChevron && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </>
  );
  if (!onPress) {
    return (
      <View style={style} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={style}
      testID={testID}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  titles: { flex: 1, minWidth: '35%' },
  value: { flexShrink: 1, maxWidth: '50%' },
  disabled: { opacity: DISABLED_OPACITY },
});
