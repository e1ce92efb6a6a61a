import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { useTakedowns } from '@/lib/api/moderation';

import { TargetList } from './components/TargetList';

export function TakedownsScreen() {
  const { t } = useTranslation('moderation');
  const takedowns = useTakedowns();
  return (
    <Screen title={t('takedowns.title')}>
      <TargetList
        query={takedowns}
        linksToAuthor
        empty={{
          icon: 'eye-off',
          title: t('takedowns.emptyTitle'),
          message: t('takedowns.emptyMessage'),
        }}
      />
    </Screen>
  );
}
