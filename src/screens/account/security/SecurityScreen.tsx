import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { maskPhone } from '@/lib/phone';
import type { ScreenProps } from '@/navigation/types';

import { useSignedInUser } from '../useSignedInUser';
import { AiConsentRow, ExportRow, OtherDevicesRow } from './securityRows';

export function SecurityScreen({ navigation }: ScreenProps<'Security'>) {
  const { t } = useTranslation(['account', 'common']);
  const user = useSignedInUser();

  return (
    <Screen title={t('security.title')} offlineMessage={t('common:offline.writeDisabled')} scroll>
      <ListSection title={t('security.account')}>
        <ListRow
          icon="call-outline"
          title={t('security.phone')}
          value={maskPhone(user.phone)}
          onPress={() => navigation.navigate('PhoneChange')}
        />
        <OtherDevicesRow />
      </ListSection>
      <ListSection title={t('security.privacy')}>
        <AiConsentRow consentedAt={user.aiConsentAt} />
        <ExportRow />
      </ListSection>
      <ListSection>
        <ListRow
          icon="trash-outline"
          title={t('deletion.title')}
          destructive
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </ListSection>
    </Screen>
  );
}
