import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { QueryView } from '@/components/query/QueryView';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useManagedUser } from '@/lib/api/managedUsers';
import type { ScreenProps } from '@/navigation/types';

import { RoleSection } from './RoleSection';
import { SanctionSection } from './SanctionSection';
import { UserSummary } from './UserSummary';

export function ManagedUserScreen({ route, navigation }: ScreenProps<'ManagedUser'>) {
  const { t } = useTranslation('moderation');
  const { userId } = route.params;
  const query = useManagedUser(userId);
  return (
    <Screen title={t('user.title')} scroll>
      <QueryView query={query} skeleton={<SkeletonRows />} removedTitle={t('user.removed')}>
        {(user) => (
          <>
            <UserSummary user={user} />
            <RoleSection user={user} />
            <ListSection title={t('user.activity')}>
              <ListRow
                icon="document-text-outline"
                title={t('user.content')}
                onPress={() => navigation.push('UserContent', { userId })}
              />
              <ListRow
                icon="hourglass-outline"
                title={t('user.pending')}
                onPress={() => navigation.push('Moderation', { tab: 'queue', userId })}
              />
              <ListRow
                icon="flag-outline"
                title={t('user.reports')}
                onPress={() => navigation.push('Moderation', { tab: 'reports', userId })}
              />
              <ListRow
                icon="time-outline"
                title={t('user.log')}
                onPress={() => navigation.push('Moderation', { tab: 'log', userId })}
              />
            </ListSection>
            <SanctionSection user={user} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
