import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/client';
import { joinDetails } from '@/lib/text';

/** An author's history, which opens their user page. */
export function AuthorRecord({ user }: { user: Schemas['ManagedUser'] }) {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { approvedCount, rejectedCount, takedownCount } = user.record;
  const accountAgeDays = differenceInCalendarDays(new Date(), user.createdAt);
  return (
    <Touchable
      accessibilityHint={t('safety.manageUser')}
      hitSlop={spacing.sm}
      onPress={() => navigation.navigate('ManagedUser', { userId: user.id })}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="caption" color="textMuted" style={styles.text}>
          {joinDetails(
            user.nickname,
            accountAgeDays > 0
              ? t('record.joined', { count: accountAgeDays })
              : t('record.joinedToday'),
          )}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.text}>
          {joinDetails(
            t('record.approved', { count: approvedCount }),
            t('record.rejected', { count: rejectedCount }),
            takedownCount > 0 && t('record.takenDown', { count: takedownCount }),
            user.suspendedAt && t('users.suspended'),
          )}
        </Text>
      </View>
      <Icon name="chevron-forward" size={12} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 28 },
  texts: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  text: { flexShrink: 1 },
});
