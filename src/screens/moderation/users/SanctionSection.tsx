import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/overlay/confirmAction';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { useReasonPrompt } from '@/components/safety/useReasonPrompt';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Schemas } from '@/lib/api/client';
import { useLiftSuspension, useResetProfile, useSuspendUser } from '@/lib/api/managedUsers';

export function SanctionSection({ user }: { user: Schemas['ManagedUser'] }) {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const { promptForReason, reasonSheet } = useReasonPrompt();
  const resetProfile = useResetProfile(user.id);
  const suspendUser = useSuspendUser(user.id);
  const liftSuspension = useLiftSuspension(user.id);
  const isModerator = user.roles.includes('moderator');

  async function confirmLift() {
    const isConfirmed = await confirmAction({
      title: t('user.liftTitle', { name: user.nickname }),
      message: t('user.liftMessage'),
      confirmLabel: t('user.lift'),
    });
    if (!isConfirmed) return;
    liftSuspension.mutate(undefined, {
      onSuccess: () => showToast(t('user.lifted')),
      onError: showErrorToast,
    });
  }

  return (
    <>
      <ListSection title={t('user.sanctions')}>
        <ListRow
          icon="refresh-outline"
          title={t('user.resetProfile')}
          destructive
          disabled={!isOnline}
          onPress={() => promptForReason('resetProfile', resetProfile.mutateAsync)}
        />
        {user.suspendedAt ? (
          <ListRow
            icon="lock-open-outline"
            title={t('user.lift')}
            disabled={!isOnline || liftSuspension.isPending}
            onPress={() => void confirmLift()}
          />
        ) : (
          <ListRow
            icon="ban-outline"
            title={t('user.suspend')}
            subtitle={t(isModerator ? 'user.suspendModeratorHint' : 'user.suspendHint')}
            destructive
            disabled={!isOnline || isModerator}
            onPress={() => promptForReason('suspend', suspendUser.mutateAsync)}
          />
        )}
      </ListSection>
      {reasonSheet}
    </>
  );
}
