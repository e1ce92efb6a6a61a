import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing, type ColorName } from '@/constants/theme';
import type { CourierImportReport } from '@/lib/api/couriers';

import { CourierPointSummary } from '../CourierPointSummary';

const ACTION_TONES = { create: 'success', update: 'accent', unchanged: 'neutral' } as const;

function CountTile({ count, label, color }: { count: number; label: string; color: ColorName }) {
  return (
    <View accessible aria-label={`${label}: ${count}`} style={styles.countTile}>
      <Text numeric variant="section" color={count > 0 ? color : 'textMuted'}>
        {count}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {label}
      </Text>
    </View>
  );
}

function RowErrors({ report }: { report: CourierImportReport }) {
  const { t } = useTranslation('couriers');
  const listedRowCount = new Set(report.errors.map((error) => error.rowNumber)).size;
  const omittedRowCount = report.invalidCount - listedRowCount;
  return (
    <>
      <Notice tone="danger" message={t('import.fixErrors')} />
      <ListSection
        footer={
          omittedRowCount > 0 ? t('import.omittedRows', { total: omittedRowCount }) : undefined
        }
      >
        {report.errors.map(({ rowNumber, message }, index) => (
          <View key={index} style={[styles.row, styles.errorRow]}>
            <Tag tone="danger" label={t('import.rowNumber', { rowNumber })} />
            <Text variant="secondary" style={styles.errorMessage}>
              {message}
            </Text>
          </View>
        ))}
      </ListSection>
    </>
  );
}

function ValidRows({ report }: { report: CourierImportReport }) {
  const { t } = useTranslation('couriers');
  const rowCount = report.createCount + report.updateCount + report.unchangedCount;
  const omittedRowCount = rowCount - report.rows.length;
  return (
    <ListSection
      footer={omittedRowCount > 0 ? t('import.omittedRows', { total: omittedRowCount }) : undefined}
    >
      {report.rows.map(({ rowNumber, action, point }) => (
        <View key={rowNumber} style={styles.row}>
          <CourierPointSummary
            point={point}
            trailing={<Tag tone={ACTION_TONES[action]} label={t(`import.actions.${action}`)} />}
          />
        </View>
      ))}
    </ListSection>
  );
}

/** The counts of a preview, then its row errors or, without errors, its first rows. */
export function ImportReport({ report }: { report: CourierImportReport }) {
  const { t } = useTranslation('couriers');
  return (
    <>
      <Card style={styles.counts}>
        <CountTile count={report.createCount} label={t('import.actions.create')} color="success" />
        <CountTile count={report.updateCount} label={t('import.actions.update')} color="accent" />
        <CountTile
          count={report.unchangedCount}
          label={t('import.actions.unchanged')}
          color="text"
        />
        <CountTile count={report.invalidCount} label={t('import.invalid')} color="danger" />
      </Card>
      {report.invalidCount > 0 ? <RowErrors report={report} /> : <ValidRows report={report} />}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  countTile: { flex: 1, alignItems: 'center' },
  row: { paddingHorizontal: 14, paddingVertical: spacing.md },
  errorRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  errorMessage: { flex: 1 },
});
