import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { PagedList } from '@/components/query/PagedList';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useBlockedUsers, useUnblockUser } from '@/lib/api/blockedUsers';
import type { Schemas } from '@/lib/api/client';
import { formatDate } from '@/lib/time';

function BlockedUserCard({ user, blockedAt }: Schemas['BlockedUser']) {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const { mutateAsync, isPending, variables: pendingUserId } = useUnblockUser();

  // The promise outlives this card, which leaves the list on success.
  function unblockUser(): void {
    mutateAsync(user.id).then(
      () => showToast(t('blockedUsers.unblocked', { nickname: user.nickname })),
      showErrorToast,
    );
  }

  return (
    <Card padded={false}>
      <ListRow
        leading={<Avatar name={user.nickname} url={user.avatarUrl} size={44} />}
        title={user.nickname}
        subtitle={t('blockedUsers.blockedOn', { date: formatDate(blockedAt) })}
        trailing={
          <Button
            variant="secondary"
            size="small"
            label={t('blockedUsers.unblock')}
            accessibilityLabel={t('blockedUsers.unblockUser', { nickname: user.nickname })}
            loading={isPending && pendingUserId === user.id}
            disabled={!isOnline}
            onPress={unblockUser}
          />
        }
      />
    </Card>
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation('account');
  const blockedUsers = useBlockedUsers();
  const hint = (
    <Text variant="secondary" color="textMuted">
      {t('blockedUsers.hint')}
    </Text>
  );

  return (
    <Screen title={t('blockedUsers.title')}>
      <PagedList
        query={blockedUsers}
        keyExtractor={({ user }) => user.id}
        renderItem={(blockedUser) => <BlockedUserCard {...blockedUser} />}
        header={blockedUsers.data?.length ? hint : undefined}
        skeleton={<SkeletonRows imageSize={44} />}
        empty={{
          icon: 'ban',
          title: t('blockedUsers.emptyTitle'),
          message: t('blockedUsers.emptyMessage'),
        }}
      />
    </Screen>
  );
}
