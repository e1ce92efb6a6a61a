import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Price } from '@/components/ui/Price';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/client';
import { joinDetails } from '@/lib/text';

const STAGES = [
  { name: 'hidden', icon: 'eye-off', hue: 'amber' },
  { name: 'restore', icon: 'arrow-undo', hue: 'green' },
  { name: 'purge', icon: 'trash', hue: 'pink' },
] as const;

export function DeletionConsequences({ preview }: { preview: Schemas['DeletionPreview'] }) {
  const { t } = useTranslation('account');
  return (
    <>
      <ListSection title={t('deletion.openOrders')}>
        {preview.openOrders.map((order) => (
          <ListRow
            key={order.id}
            title={order.storeName}
            subtitle={joinDetails(
              t(`deletion.party.${order.party}`),
              t(`deletion.effect.${order.effect}`),
            )}
            trailing={<Price fen={order.totalFen} />}
          />
        ))}
      </ListSection>
      <Card style={styles.stages}>
        {STAGES.map(({ name, icon, hue }) => (
          <View key={name} style={styles.stage}>
            <IconTile icon={icon} hue={hue} size={40} />
            <View style={styles.texts}>
              <Text weight="semibold">
                {t(`deletion.${name}Title`, { days: preview.gracePeriodDays })}
              </Text>
              <Text variant="secondary" color="textMuted">
                {t(`deletion.${name}Message`)}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  stages: { gap: spacing.lg },
  stage: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
