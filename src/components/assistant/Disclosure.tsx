import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

const POINTS = [
  { name: 'sent', icon: 'paper-plane', hue: 'violet' },
  { name: 'withheld', icon: 'shield-checkmark', hue: 'green' },
  { name: 'stored', icon: 'time', hue: 'blue' },
  { name: 'choice', icon: 'hand-left', hue: 'amber' },
] as const;

/** States what the AI features send to the named provider. */
export function Disclosure({ providerName }: { providerName: string }) {
  const { t } = useTranslation('assistant');
  return (
    <>
      <Text color="textMuted">{t('disclosure.introduction', { providerName })}</Text>
      <Card style={styles.card}>
        {POINTS.map(({ name, icon, hue }) => (
          <View key={name} style={styles.point}>
            <IconTile icon={icon} hue={hue} size={36} />
            <View style={styles.texts}>
              <Text weight="semibold">{t(`disclosure.${name}.title`)}</Text>
              <Text variant="secondary" color="textMuted">
                {t(`disclosure.${name}.text`)}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  point: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
