import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { QueryFallback } from '@/components/query/QueryFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAssistantStatus } from '@/lib/api/assistant';
import { useConfig } from '@/lib/api/config';

import { ChatSkeleton } from './ChatSkeleton';
import { ChatView } from './ChatView';
import { ConsentView } from './ConsentView';

export function AssistantScreen() {
  const { t } = useTranslation('assistant');
  const isUnavailable = useConfig().data?.features.assistant === false;
  const statusQuery = useAssistantStatus();
  const status = statusQuery.data;

  if (isUnavailable) {
    return (
      <Screen title={t('title')}>
        <EmptyState
          icon="sparkles"
          title={t('unavailable.title')}
          message={t('unavailable.text')}
        />
      </Screen>
    );
  }
  if (!status) {
    return (
      <Screen title={t('title')}>
        <QueryFallback query={statusQuery} skeleton={<ChatSkeleton />} />
      </Screen>
    );
  }
  return status.hasConsent ? <ChatView status={status} /> : <ConsentView status={status} />;
}
