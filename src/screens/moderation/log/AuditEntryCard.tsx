import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { spacing, type Hue } from '@/constants/theme';
import type { Schemas } from '@/lib/api/client';
import { joinDetails } from '@/lib/text';
import { formatDateTime } from '@/lib/time';
import { i18n } from '@/locales/i18n';

import { GRANTABLE_ROLES } from '../users/grantableRoles';

const ACTION_ICONS: Record<Schemas['AuditAction'], { icon: IconName; hue: Hue }> = {
  approve: { icon: 'checkmark', hue: 'green' },
  reject: { icon: 'close', hue: 'pink' },
  takeDown: { icon: 'eye-off', hue: 'orange' },
  restore: { icon: 'eye', hue: 'green' },
  dismissReports: { icon: 'flag', hue: 'blue' },
  suspend: { icon: 'ban', hue: 'pink' },
  liftSuspension: { icon: 'lock-open', hue: 'green' },
  resetProfile: { icon: 'refresh', hue: 'orange' },
  grantRole: { icon: 'person-add', hue: 'violet' },
  revokeRole: { icon: 'person-remove', hue: 'violet' },
  addKeyword: { icon: 'warning', hue: 'amber' },
  removeKeyword: { icon: 'warning', hue: 'amber' },
  cancelOrder: { icon: 'receipt', hue: 'indigo' },
  dismissOrderCase: { icon: 'receipt', hue: 'indigo' },
  approveAfterSale: { icon: 'receipt', hue: 'indigo' },
  denyAfterSale: { icon: 'receipt', hue: 'indigo' },
  settleRefund: { icon: 'cash', hue: 'indigo' },
  createCourierPoint: { icon: 'cube', hue: 'cyan' },
  updateCourierPoint: { icon: 'cube', hue: 'cyan' },
  deleteCourierPoint: { icon: 'cube', hue: 'cyan' },
  importCourierPoints: { icon: 'cube', hue: 'cyan' },
};

/** The target types that an action's name leaves open. */
const NAMED_TARGET_TYPES = ['listing', 'news', 'comment', 'product', 'profile', 'store'] as const;

function formatSummary({ action, summary, subject }: Schemas['AuditEntry']): string {
  const role = GRANTABLE_ROLES.find((name) => name === summary);
  if (role && (action === 'grantRole' || action === 'revokeRole'))
    return i18n.t(`moderation:role.${role}`);
  if (action === 'importCourierPoints')
    return i18n.t('moderation:log.importedCount', { count: Number(summary) });
  // The last line of the card already names the subject.
  return summary === subject?.nickname ? '' : summary;
}

export function AuditEntryCard({ entry }: { entry: Schemas['AuditEntry'] }) {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { action, subject, reason } = entry;
  const targetType = NAMED_TARGET_TYPES.find((type) => type === entry.targetType);
  const summary = formatSummary(entry);

  return (
    <Card
      onPress={subject && (() => navigation.navigate('ManagedUser', { userId: subject.id }))}
      style={styles.card}
    >
      <IconTile {...ACTION_ICONS[action]} size={36} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="secondary" weight="semibold" style={styles.title}>
            {joinDetails(t(`log.action.${action}`), targetType && t(`targetType.${targetType}`))}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDateTime(entry.createdAt)}
          </Text>
        </View>
        {summary ? (
          <Text variant="secondary" numberOfLines={2}>
            {summary}
          </Text>
        ) : null}
        {reason ? (
          <Text variant="secondary" color="textMuted">
            {t('log.reason', { reason })}
          </Text>
        ) : null}
        <Text variant="caption" color="textMuted">
          {joinDetails(
            t('log.moderator', { name: entry.moderator?.nickname ?? t('log.commandLine') }),
            subject && t('log.subject', { name: subject.nickname }),
          )}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
