import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/query/PagedList';
import { useReasonPrompt, type PromptKind } from '@/components/safety/useReasonPrompt';
import { ChipRow } from '@/components/ui/ChipRow';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/client';
import { useDecideContent, useModerationQueue } from '@/lib/api/moderation';

import { BulkApprovalBar } from './BulkApprovalBar';
import { QueueCard } from './QueueCard';
import { useCommentSelection } from './useCommentSelection';
import { useReadVersions } from './useReadVersions';
import { CardSkeletons } from '../components/CardSkeletons';
import { useNextCardScroll } from '../components/useNextCardScroll';
import { useOneTapAction } from '../components/useOneTapAction';

type QueueItem = Schemas['ModerationQueueItem'];
type TargetType = Schemas['ReviewTargetType'];

const TARGET_TYPES = ['listing', 'news', 'comment', 'product', 'profile'] as const;

const REJECTION_PROMPTS: Record<TargetType, PromptKind> = {
  listing: 'reject',
  product: 'reject',
  news: 'rejectSocial',
  comment: 'rejectSocial',
  profile: 'rejectProfile',
};

type QueueTabProps = { ownerId?: string; counts?: Schemas['ModerationCounts'] };

export function QueueTab({ ownerId, counts }: QueueTabProps) {
  const { t } = useTranslation(['moderation', 'common']);
  const [filter, setFilter] = useState<TargetType | 'all'>('all');
  const queue = useModerationQueue({ targetType: filter === 'all' ? undefined : filter, ownerId });
  const decide = useDecideContent();
  const approval = useOneTapAction(queue.data, t('queue.approved'));
  const takeReadVersion = useReadVersions(queue.data);
  const { promptForReason, reasonSheet } = useReasonPrompt();
  const { listRef, removeAndScroll } = useNextCardScroll<QueueItem>();
  const isBulkMode = filter === 'comment';
  const selection = useCommentSelection(isBulkMode ? (queue.data ?? []) : []);
  const emptyTexts =
    filter === 'all'
      ? { title: t('queue.emptyTitle'), message: t('queue.emptyMessage') }
      : {
          title: t('queue.emptyForType'),
          action: { label: t('queue.showAllTypes'), onPress: () => setFilter('all') },
        };

  function renderItem(item: QueueItem, index: number) {
    const { targetType, targetId, contentVersion } = item;
    const sendDecision = (
      decision: Omit<Schemas['ModerationDecisionRequest'], 'targetType' | 'targetId'>,
    ) => removeAndScroll(index, () => decide.mutateAsync({ targetType, targetId, ...decision }));
    return (
      <QueueCard
        item={item}
        isApproving={approval.pendingIds.includes(targetId)}
        onApprove={() =>
          void approval.runAction(targetId, () =>
            sendDecision({ decision: 'approve', contentVersion: takeReadVersion(item) }),
          )
        }
        onReject={() =>
          promptForReason(REJECTION_PROMPTS[targetType], (reason) =>
            sendDecision({ decision: 'reject', contentVersion, reason }),
          )
        }
        selection={isBulkMode && item.canDecide ? selection : undefined}
      />
    );
  }

  return (
    <>
      <View style={styles.filters}>
        <ChipRow<TargetType | 'all'>
          options={[
            { value: 'all', label: t('common:all') },
            ...TARGET_TYPES.map((value) => ({
              value,
              label: t(`queue.filter.${value}`),
              count: counts?.[value],
            })),
          ]}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <PagedList
        key={filter}
        ref={listRef}
        testID="moderation-queue"
        query={queue}
        keyExtractor={(item) => item.targetId}
        getItemType={(item) => item.targetType}
        renderItem={renderItem}
        skeleton={<CardSkeletons />}
        empty={{ icon: 'checkmark-done', hue: 'green', ...emptyTexts }}
      />
      {selection.hasCandidates && <BulkApprovalBar selection={selection} />}
      {reasonSheet}
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingBottom: spacing.xs } });
