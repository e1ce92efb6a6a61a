import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useManagedUser } from '@/lib/api/managedUsers';
import { countPendingItems, useModerationCounts } from '@/lib/api/moderation';
import type { ScreenProps } from '@/navigation/types';

import { ToolsButton } from './components/ToolsButton';
import { AuditLogTab } from './log/AuditLogTab';
import { QueueTab } from './queue/QueueTab';
import { ReportsTab } from './reports/ReportsTab';
import { UsersTab } from './users/UsersTab';

const TABS = ['queue', 'reports', 'users', 'log'] as const;

export function ModerationScreen({ route, navigation }: ScreenProps<'Moderation'>) {
  const { t } = useTranslation('moderation');
  const userId = route.params?.userId;
  const tab = TABS.find((name) => name === route.params?.tab) ?? 'queue';
  const allCounts = useModerationCounts().data;
  // The counts cover every user, so they would mislead beside one user's items.
  const counts = userId ? undefined : allCounts;
  const tabCounts: Partial<Record<typeof tab, number>> = {
    queue: counts && countPendingItems(counts),
    reports: counts?.reportedTargets,
  };

  return (
    <Screen title={t('title')} headerRight={<ToolsButton />} testID="moderation-screen">
      <View style={styles.controls}>
        <SegmentedControl
          options={TABS.map((value) => ({
            value,
            label: t(`tabs.${value}`),
            count: tabCounts[value],
          }))}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
        {userId && tab !== 'users' ? (
          <UserFilterNotice
            userId={userId}
            onClear={() => navigation.setParams({ userId: undefined })}
          />
        ) : null}
      </View>
      {tab === 'queue' && <QueueTab ownerId={userId} counts={counts} />}
      {tab === 'reports' && <ReportsTab ownerId={userId} />}
      {tab === 'users' && <UsersTab />}
      {tab === 'log' && <AuditLogTab subjectId={userId} />}
    </Screen>
  );
}

function UserFilterNotice({ userId, onClear }: { userId: string; onClear: () => void }) {
  const { t } = useTranslation('moderation');
  const name = useManagedUser(userId).data?.nickname ?? t('userFilter.unnamed');
  return (
    <Notice
      tone="accent"
      icon="person"
      message={t('userFilter.message', { name })}
      action={{ label: t('showAll'), onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
