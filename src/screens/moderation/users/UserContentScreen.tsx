import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { useUserContent } from '@/lib/api/managedUsers';
import type { ScreenProps } from '@/navigation/types';

import { TargetList } from '../components/TargetList';

export function UserContentScreen({ route }: ScreenProps<'UserContent'>) {
  const { t } = useTranslation('moderation');
  const content = useUserContent(route.params.userId);
  return (
    <Screen title={t('user.content')}>
      <TargetList query={content} empty={{ icon: 'document-text', title: t('user.noContent') }} />
    </Screen>
  );
}
