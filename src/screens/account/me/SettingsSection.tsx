import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';

export function SettingsSection({ isSignedIn }: { isSignedIn: boolean }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();

  return (
    <ListSection title={t('me.settings')}>
      {isSignedIn && (
        <ListRow
          icon="lock-closed-outline"
          title={t('security.title')}
          onPress={() => navigation.navigate('Security')}
        />
      )}
      {isSignedIn && (
        <ListRow
          icon="ban-outline"
          title={t('blockedUsers.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      )}
      <ListRow
        icon="language-outline"
        title={t('appearance.title')}
        onPress={() => navigation.navigate('Appearance')}
      />
      <ListRow
        icon="document-outline"
        title={t('legal.title')}
        onPress={() => navigation.navigate('LegalTexts')}
      />
      <ListRow
        icon="information-circle-outline"
        title={t('about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </ListSection>
  );
}
