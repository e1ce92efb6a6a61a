import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/overlay/toast';
import { Notice } from '@/components/ui/Notice';
import { useWithdrawProfileChange } from '@/lib/api/account';
import type { Schemas } from '@/lib/api/client';

/** The state of the account's pending or rejected profile change, if it has one. */
export function ProfileChangeNotice({ user }: { user: Schemas['Account'] }) {
  const { t } = useTranslation(['account', 'common']);
  const { mutate } = useWithdrawProfileChange();
  const withdrawChange = () => mutate(undefined, { onError: showErrorToast });
  if (!user.profileChange) return null;

  return user.profileChange.status === 'rejected' ? (
    <Notice
      tone="danger"
      title={t('profile.rejectedTitle')}
      message={user.profileChange.rejectReason ?? ''}
      action={{ label: t('common:actions.discard'), onPress: withdrawChange }}
    />
  ) : (
    <Notice
      icon="time"
      title={t('profile.pendingTitle')}
      message={t('profile.pendingMessage', { nickname: user.nickname })}
      action={{ label: t('profile.withdraw'), onPress: withdrawChange }}
    />
  );
}
