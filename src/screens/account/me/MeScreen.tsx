import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { confirmAction } from '@/components/overlay/confirmAction';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { signOut } from '@/lib/api/auth';
import { useSession } from '@/state/session';

import { ProfileHeader } from './ProfileHeader';
import { SettingsSection } from './SettingsSection';
import { Shortcuts } from './Shortcuts';
import { WorkspaceSection } from './WorkspaceSection';

export function MeScreen() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const user = useSession((session) => session.user);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('me.signOutTitle'),
      message: t('me.signOutMessage'),
      confirmLabel: t('me.signOut'),
      destructive: true,
    });
    if (isConfirmed) signOut();
  }

  return (
    <Screen isTabRoot scroll>
      <ProfileHeader user={user} />
      {user?.suspendedAt && (
        <Notice
          tone="danger"
          title={t('me.suspendedTitle')}
          message={t('me.suspendedMessage', { reason: user.suspensionReason })}
          action={{ label: t('me.appeal'), onPress: () => navigation.navigate('About') }}
        />
      )}
      <Shortcuts />
      <WorkspaceSection />
      <SettingsSection isSignedIn={user !== null} />
      {user && (
        <ListSection>
          <ListRow
            icon="log-out-outline"
            title={t('me.signOut')}
            destructive
            showChevron={false}
            onPress={confirmSignOut}
          />
        </ListSection>
      )}
    </Screen>
  );
}
