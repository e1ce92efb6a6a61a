import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { CourierPointInput } from '@/lib/api/couriers';
import { joinDetails } from '@/lib/text';

import { COURIER_TYPE_TILES } from './courierTypes';

type CourierPointSummaryProps = { point: CourierPointInput; trailing?: ReactNode };

/** The type, name, hours and address of a point, for a list row. */
export function CourierPointSummary({ point, trailing }: CourierPointSummaryProps) {
  const { t } = useTranslation('couriers');
  return (
    <View style={styles.row}>
      <IconTile {...COURIER_TYPE_TILES[point.type]} size={48} />
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={2}>
          {point.name}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {joinDetails(t(`types.${point.type}`), point.hoursText)}
        </Text>
        <View style={styles.addressRow}>
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.address}>
            {point.addressText}
          </Text>
          {trailing}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  addressRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  address: { flex: 1 },
});
