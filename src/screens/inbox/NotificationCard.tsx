import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Schemas } from '@/lib/api/client';
import { joinDetails } from '@/lib/text';
import { formatRelativeTime } from '@/lib/time';

import { getNotificationTarget } from './notificationTargets';

interface NotificationCardProps {
  notification: Schemas['Notification'];
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps) {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { title, body, read, createdAt } = notification;
  const { icon, hue } = getNotificationTarget(notification);
  const age = formatRelativeTime(createdAt);
  const ageLabel = (
    <Text variant="caption" color="textMuted">
      {age}
    </Text>
  );

  return (
    <Card
      accessibilityLabel={joinDetails(!read && t('unread'), title, body, age)}
      onPress={onPress}
      style={styles.card}
    >
      <View>
        <IconTile icon={icon} hue={hue} />
        {!read && <View style={styles.unreadMark} />}
      </View>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text weight={read ? 'regular' : 'semibold'} style={styles.title}>
            {title}
          </Text>
          {!isNarrow && ageLabel}
        </View>
        <Text variant="secondary" color="textMuted">
          {body}
        </Text>
        {isNarrow && ageLabel}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', gap: spacing.md },
  unreadMark: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 14,
    height: 14,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.dangerFill,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
}));
