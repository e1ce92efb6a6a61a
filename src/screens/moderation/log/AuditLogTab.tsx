import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/query/PagedList';
import { useAuditLog } from '@/lib/api/moderation';

import { AuditEntryCard } from './AuditEntryCard';

export function AuditLogTab({ subjectId }: { subjectId?: string }) {
  const { t } = useTranslation('moderation');
  const entries = useAuditLog(subjectId);
  return (
    <PagedList
      query={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={(entry) => <AuditEntryCard entry={entry} />}
      empty={{ icon: 'time', title: t('log.emptyTitle'), message: t('log.emptyMessage') }}
    />
  );
}
