import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from '@/components/overlay/OptionSheet';
import { PagedList } from '@/components/query/PagedList';
import { useReasonPrompt } from '@/components/safety/useReasonPrompt';
import type { Schemas } from '@/lib/api/client';
import { useReportGroups, useResolveReports } from '@/lib/api/moderation';

import { ReportCard } from './ReportCard';
import { CardSkeletons } from '../components/CardSkeletons';
import { useNextCardScroll } from '../components/useNextCardScroll';
import { useOneTapAction } from '../components/useOneTapAction';

type ReportGroup = Schemas['ReportGroup'];
type Remedy = Exclude<Schemas['ReportResolution'], 'dismiss'>;

export function ReportsTab({ ownerId }: { ownerId?: string }) {
  const { t } = useTranslation('moderation');
  const groups = useReportGroups(ownerId);
  const resolveReports = useResolveReports();
  const dismissal = useOneTapAction(groups.data, t('reports.dismissed'));
  const { promptForReason, reasonSheet } = useReasonPrompt();
  const { listRef, removeAndScroll } = useNextCardScroll<ReportGroup>();
  const [openedGroup, setOpenedGroup] = useState<ReportGroup>();
  const [isChoosingRemedy, setIsChoosingRemedy] = useState(false);

  function resolveGroup(
    { targetType, targetId, reportCount }: ReportGroup,
    resolution: Schemas['ReportResolution'],
    reason?: string,
  ) {
    const index = groups.data?.findIndex((group) => group.targetId === targetId) ?? -1;
    return removeAndScroll(index, () =>
      resolveReports.mutateAsync({ targetType, targetId, reportCount, resolution, reason }),
    );
  }

  function listRemedies({ targetType, currentContent, owner }: ReportGroup): SheetOption<Remedy>[] {
    const isModerator = owner?.roles.includes('moderator');
    return [
      targetType === 'user'
        ? { value: 'resetProfile', icon: 'refresh-outline', label: t('user.resetProfile') }
        : {
            value: 'takeDown',
            icon: 'eye-off-outline',
            label: t('actions.takeDown'),
            description: t('reports.takeDownHint'),
            disabled: !currentContent,
          },
      {
        value: 'suspend',
        icon: 'ban-outline',
        label: t('user.suspend'),
        description: t(isModerator ? 'user.suspendModeratorHint' : 'user.suspendHint'),
        destructive: true,
        disabled: isModerator,
      },
    ];
  }

  return (
    <>
      <PagedList
        ref={listRef}
        query={groups}
        keyExtractor={(group) => group.targetId}
        getItemType={(group) => group.targetType}
        renderItem={(group) => (
          <ReportCard
            group={group}
            isDismissing={dismissal.pendingIds.includes(group.targetId)}
            onDismiss={() =>
              void dismissal.runAction(group.targetId, () => resolveGroup(group, 'dismiss'))
            }
            onChooseRemedy={() => {
              setOpenedGroup(group);
              setIsChoosingRemedy(true);
            }}
          />
        )}
        skeleton={<CardSkeletons />}
        empty={{
          icon: 'flag',
          hue: 'green',
          title: t('reports.emptyTitle'),
          message: t('reports.emptyMessage'),
        }}
      />
      {openedGroup && (
        <OptionSheet
          visible={isChoosingRemedy}
          onClose={() => setIsChoosingRemedy(false)}
          title={t('reports.actTitle')}
          options={listRemedies(openedGroup)}
          onSelect={(remedy) =>
            promptForReason(remedy, (reason) => resolveGroup(openedGroup, remedy, reason))
          }
        />
      )}
      {reasonSheet}
    </>
  );
}
