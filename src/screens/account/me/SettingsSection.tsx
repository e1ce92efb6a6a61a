import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { usePreferences } from '@/state/preferences';

export function SettingsSection({ isSignedIn }: { isSignedIn: boolean }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const theme = usePreferences((preferences) => preferences.theme);

  return (
    <ListSection title={t('me.settings')}>
      {isSignedIn && (
        <ListRow
          icon="ban-outline"
          title={t('blockedUsers.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      )}
      {isSignedIn && (
        <ListRow
          icon="lock-closed-outline"
          title={t('security.title')}
          onPress={() => navigation.navigate('Security')}
        />
      )}
      <ListRow
        icon="language-outline"
        title={t('appearance.title')}
        value={t(`appearance.${theme}`)}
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
