import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { joinDetails } from '@/lib/text';

export type FieldLayoutProps = {
  label?: string;
  /** Appends "(optional)" to the visible label. */
  optional?: boolean;
  counter?: { count: number; limit: number };
  hint?: string;
  error?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** The label, counter, hint and error around a form control. */
export function FieldLayout({
  label,
  optional,
  counter,
  hint,
  error,
  children,
  style,
  ref,
}: FieldLayoutProps) {
  const { t } = useTranslation('common');
  useAnnouncement(error && joinDetails(label, error));
  return (
    <View ref={ref} collapsable={false} style={[styles.field, style]}>
      {label ? (
        <View style={styles.labelRow}>
          <Text variant="secondary" weight="semibold" style={styles.label}>
            {optional ? t('form.optionalLabel', { label }) : label}
          </Text>
          {counter && (
            <Text variant="caption" color={counter.count > counter.limit ? 'danger' : 'textMuted'}>
              {counter.count}/{counter.limit}
            </Text>
          )}
        </View>
      ) : null}
      {children}
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
        >
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
