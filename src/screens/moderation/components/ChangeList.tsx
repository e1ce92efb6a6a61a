import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import type { ChangePart, FieldChange } from './snapshotChanges';

type ChangeListProps = { title: string; changes: FieldChange[] };

/** Shows what an edit changed: removed text is struck through and added text is underlined. */
export function ChangeList({ title, changes }: ChangeListProps) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();

  function describePart({ kind, text }: ChangePart): string {
    return kind === 'kept' ? text : t(`changes.${kind}`, { text });
  }

  return (
    <View style={styles.panel}>
      <Text variant="caption" weight="semibold" color="textMuted">
        {changes.length > 0 ? title : t('changes.none')}
      </Text>
      {changes.map(({ field, parts }) => (
        <View key={field} style={styles.row}>
          <Text variant="secondary" color="textMuted" style={styles.field}>
            {t(`changes.field.${field}`)}
          </Text>
          <Text
            variant="secondary"
            accessibilityLabel={parts.map(describePart).join('')}
            style={styles.value}
          >
            {parts.map(({ kind, text }, index) => (
              <NativeText key={index} style={styles[kind]}>
                {text}
              </NativeText>
            ))}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { minWidth: 48 },
  value: { flex: 1 },
  kept: { color: colors.text },
  removed: { color: colors.danger, textDecorationLine: 'line-through' },
  added: { color: colors.success, fontWeight: '600', textDecorationLine: 'underline' },
}));
