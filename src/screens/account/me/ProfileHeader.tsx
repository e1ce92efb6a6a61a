import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/client';
import { maskPhone } from '@/lib/phone';

const AVATAR_SIZE = 64;

export function ProfileHeader({ user }: { user: Schemas['Account'] | null }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const changeStatus = user?.profileChange?.status;

  return (
    <Touchable
      accessibilityHint={user ? t('me.editProfile') : undefined}
      onPress={() => navigation.navigate(user ? 'Profile' : 'SignIn')}
      style={styles.header}
    >
      {user ? (
        <Avatar name={user.nickname} url={user.avatarUrl} size={AVATAR_SIZE} />
      ) : (
        <IconTile icon="person" size={AVATAR_SIZE} style={styles.guestAvatar} />
      )}
      <View style={styles.texts}>
        <Text variant="section" numberOfLines={2}>
          {user?.nickname ?? t('me.guestTitle')}
        </Text>
        <View style={styles.details}>
          <Text variant="secondary" color="textMuted">
            {user ? maskPhone(user.phone) : t('me.guestMessage')}
          </Text>
          {changeStatus === 'pending' && <Tag tone="warning" label={t('me.profilePending')} />}
          {changeStatus === 'rejected' && <Tag tone="danger" label={t('me.profileRejected')} />}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  guestAvatar: { borderRadius: radius.full },
  texts: { flex: 1, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
