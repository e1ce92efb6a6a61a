import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Schemas } from '@/lib/api/client';
import { joinDetails } from '@/lib/text';
import { formatRelativeTime } from '@/lib/time';

import { AuthorRecord } from '../components/AuthorRecord';
import { CardHeader } from '../components/CardHeader';
import { cardStyles } from '../components/cardStyles';
import { ChangeList } from '../components/ChangeList';
import { formatWaitingTime } from '../components/formatWaitingTime';
import { findSnapshotChanges } from '../components/snapshotChanges';
import { SnapshotView } from '../components/SnapshotView';

type ReportCardProps = {
  group: Schemas['ReportGroup'];
  isDismissing: boolean;
  onDismiss: () => void;
  onChooseRemedy: () => void;
};

export function ReportCard({ group, isDismissing, onDismiss, onChooseRemedy }: ReportCardProps) {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const { targetType, reportedContent, currentContent, owner } = group;
  const changes =
    reportedContent && currentContent ? findSnapshotChanges(reportedContent, currentContent) : [];

  return (
    <Card style={cardStyles.card} testID={`report-group-${group.targetId}`}>
      <CardHeader
        targetType={targetType}
        content={reportedContent}
        caption={formatWaitingTime(group.firstReportedAt)}
      >
        <Tag tone="danger" icon="flag" label={t('reports.count', { count: group.reportCount })} />
      </CardHeader>
      {reportedContent && <SnapshotView targetType={targetType} content={reportedContent} />}
      {changes.length > 0 && <ChangeList title={t('changes.titleSinceReport')} changes={changes} />}
      {!currentContent && (
        <Notice tone="neutral" message={t(owner ? 'reports.deleted' : 'reports.purged')} />
      )}
      <ReportReasons group={group} />
      {owner && <AuthorRecord user={owner} />}
      {group.canDecide ? (
        <View style={cardStyles.actions}>
          <Button
            variant="secondary"
            label={t(currentContent ? 'reports.dismiss' : 'reports.close')}
            disabled={!isOnline}
            loading={isDismissing}
            onPress={onDismiss}
            style={cardStyles.action}
          />
          {owner && (
            <Button
              label={t('reports.act')}
              disabled={!isOnline || isDismissing}
              onPress={onChooseRemedy}
              style={cardStyles.action}
            />
          )}
        </View>
      ) : (
        <Notice tone="neutral" message={t('ownContent')} />
      )}
    </Card>
  );
}

function ReportReasons({ group }: Pick<ReportCardProps, 'group'>) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const omittedCount = group.reportCount - group.reports.length;
  return (
    <View style={styles.reasons}>
      {group.reports.map((report) => (
        <View key={report.id}>
          <Text variant="secondary" weight="medium">
            {report.reason}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(report.reporterNickname, formatRelativeTime(report.createdAt))}
          </Text>
        </View>
      ))}
      {omittedCount > 0 && (
        <Text variant="caption" color="textMuted">
          {t('reports.more', { count: omittedCount })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  reasons: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.dangerSoft,
  },
}));
