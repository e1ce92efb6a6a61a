import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/components/overlay/toast';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSetRole } from '@/lib/api/managedUsers';

/** Offers the role that the author of an industry entry needs to add products. */
export function ProductManagerOffer({ userId }: { userId: string }) {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const setRole = useSetRole();

  function grantRole() {
    setRole
      .mutateAsync({ id: userId, role: 'productManager', isGranted: true })
      .then(() => showToast(t('user.granted', { role: t('role.productManager') })), showErrorToast);
  }

  const canGrant = isOnline && !setRole.isPending;
  return (
    <Notice
      tone="accent"
      icon="shirt"
      message={t('queue.grantOffer')}
      action={canGrant ? { label: t('queue.grant'), onPress: grantRole } : undefined}
    />
  );
}
