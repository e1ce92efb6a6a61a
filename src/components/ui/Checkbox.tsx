import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

type CheckboxProps = {
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** The accessibility label. */
  label: string;
  /** Content beside the box; pressing it also toggles the box. */
  children?: ReactNode;
  disabled?: boolean;
};

export function Checkbox({ checked, onChange, label, children, disabled }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, !children && styles.centered, disabled && styles.disabled]}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={24}
        color={checked ? 'accent' : 'textMuted'}
      />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  centered: { justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
});
