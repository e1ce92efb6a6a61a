import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

/** For the right side of an editor's header. */
export function DraftSavedLabel() {
  const { t } = useTranslation('listings');
  return (
    <Text variant="caption" color="textMuted" align="right" style={styles.label}>
      {t('drafts.saved')}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1, paddingRight: spacing.md } });
