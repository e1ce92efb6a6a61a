import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/components/overlay/toast';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useShareCourierTemplate } from '@/lib/api/couriers';

const RULES = ['columns', 'format', 'duplicates'] as const;

export function ImportGuide() {
  const { t } = useTranslation('couriers');
  const isOnline = useIsOnline();
  const sharing = useShareCourierTemplate();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="cardTitle">
        {t('import.guideTitle')}
      </Text>
      {RULES.map((rule) => (
        <View key={rule} style={styles.rule}>
          <Icon name="checkmark-circle" color="success" />
          <Text variant="secondary" color="textMuted" style={styles.ruleText}>
            {t(`import.rules.${rule}`)}
          </Text>
        </View>
      ))}
      <Button
        variant="tinted"
        icon="download-outline"
        label={t('import.downloadTemplate')}
        disabled={!isOnline}
        loading={sharing.isPending}
        onPress={() => sharing.mutate(t('import.templateFileName'), { onError: showErrorToast })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  rule: { flexDirection: 'row', gap: spacing.sm },
  ruleText: { flex: 1 },
});
