import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useDialPhone } from '@/hooks/useDialPhone';
import type { Schemas } from '@/lib/api/client';
import { formatPhone } from '@/lib/phone';
import { formatDate } from '@/lib/time';

const RECORD_FIELDS = ['approvedCount', 'rejectedCount', 'takedownCount'] as const;

export function UserSummary({ user }: { user: Schemas['ManagedUser'] }) {
  const { t } = useTranslation(['moderation', 'common']);
  const dialPhone = useDialPhone();
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={user.nickname} url={user.avatarUrl} size={56} />
        <View style={styles.fill}>
          <Text variant="section">{user.nickname}</Text>
          <Text variant="secondary" color="textMuted">
            {formatPhone(user.phone)}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('user.joinedOn', { date: formatDate(user.createdAt) })}
          </Text>
        </View>
        <IconButton
          icon="call-outline"
          color="accent"
          label={t('common:actions.call')}
          onPress={() => void dialPhone(user.phone)}
        />
      </View>
      {user.suspendedAt ? (
        <Notice
          tone="danger"
          icon="ban"
          message={t('user.suspendedSince', { date: formatDate(user.suspendedAt) })}
        />
      ) : null}
      {user.deletionRequestedAt ? (
        <Notice message={t('user.deletingSince', { date: formatDate(user.deletionRequestedAt) })} />
      ) : null}
      <Divider />
      <View style={styles.record}>
        {RECORD_FIELDS.map((field) => (
          <View key={field} accessible style={styles.fill}>
            <Text variant="section" numeric align="center">
              {user.record[field]}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              {t(`user.stats.${field}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  record: { flexDirection: 'row' },
  fill: { flex: 1 },
});
