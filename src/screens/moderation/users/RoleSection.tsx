import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/overlay/confirmAction';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Switch } from '@/components/ui/Switch';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Schemas } from '@/lib/api/client';
import { useSetRole } from '@/lib/api/managedUsers';

import { GRANTABLE_ROLES, type GrantableRole } from './grantableRoles';

const ROLE_ICONS: Record<GrantableRole, IconName> = {
  merchant: 'storefront-outline',
  rider: 'bicycle-outline',
  productManager: 'shirt-outline',
  moderator: 'shield-checkmark-outline',
};

export function RoleSection({ user }: { user: Schemas['ManagedUser'] }) {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const setRole = useSetRole();

  async function confirmChange(role: GrantableRole, isGranted: boolean): Promise<boolean> {
    const names = { name: user.nickname, role: t(`role.${role}`) };
    if (!isGranted) {
      return confirmAction({
        title: t('user.revokeTitle', names),
        message: t(role === 'merchant' ? 'user.revokeMerchantMessage' : 'user.revokeMessage'),
        confirmLabel: t('user.revokeConfirm'),
        cancelLabel: t('user.keep'),
        destructive: true,
      });
    }
    if (role !== 'moderator') return true;
    return confirmAction({
      title: t('user.grantModeratorTitle', names),
      message: t('user.grantModeratorMessage'),
      confirmLabel: t('user.grantConfirm'),
    });
  }

  async function changeRole(role: GrantableRole, isGranted: boolean) {
    if (!(await confirmChange(role, isGranted))) return;
    const message = t(isGranted ? 'user.granted' : 'user.revoked', { role: t(`role.${role}`) });
    setRole.mutate(
      { id: user.id, role, isGranted },
      { onSuccess: () => showToast(message), onError: showErrorToast },
    );
  }

  function hasRole(role: GrantableRole): boolean {
    const isChanging = setRole.isPending && setRole.variables.role === role;
    return isChanging ? setRole.variables.isGranted : user.roles.includes(role);
  }

  return (
    <ListSection title={t('user.roles')}>
      {GRANTABLE_ROLES.map((role) => (
        <ListRow
          key={role}
          icon={ROLE_ICONS[role]}
          title={t(`role.${role}`)}
          subtitle={t(`user.roleHint.${role}`)}
          trailing={
            <Switch
              label={t(`role.${role}`)}
              value={hasRole(role)}
              disabled={!isOnline || setRole.isPending}
              onValueChange={(isGranted) => void changeRole(role, isGranted)}
            />
          }
        />
      ))}
    </ListSection>
  );
}
