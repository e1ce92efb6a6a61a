import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useReturnHome } from '@/hooks/useReturnHome';

export function ForbiddenScreen() {
  const { t } = useTranslation('app');
  const returnHome = useReturnHome();
  return (
    <Screen scroll>
      <EmptyState
        icon="lock-closed"
        title={t('forbidden.title')}
        message={t('forbidden.message')}
        action={{ label: t('forbidden.action'), onPress: returnHome }}
      />
    </Screen>
  );
}
