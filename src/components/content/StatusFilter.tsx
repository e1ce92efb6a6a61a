import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ui/ChipRow';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/client';

type Status = Schemas['ContentStatus'];

const STATUSES: Status[] = ['pending', 'approved', 'rejected', 'closed'];

type StatusFilterProps = {
  /** Undefined selects every status. */
  value: Status | undefined;
  onChange: (status: Status | undefined) => void;
  counts: Schemas['StatusCounts'] | undefined;
};

export function StatusFilter({ value, onChange, counts }: StatusFilterProps) {
  const { t } = useTranslation('common');
  const statusOptions = STATUSES.map((status) => ({
    value: status,
    label: t(`contentStatus.${status}`),
    count: counts?.[status],
  }));
  return (
    <View style={styles.filter}>
      <ChipRow<Status | undefined>
        options={[{ value: undefined, label: t('all') }, ...statusOptions]}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ filter: { paddingBottom: spacing.xs } });
