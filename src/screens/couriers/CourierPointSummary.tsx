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
        <View style={styles.titleRow}>
          <Text weight="semibold" numberOfLines={2} style={styles.name}>
            {point.name}
          </Text>
          {trailing}
        </View>
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {joinDetails(t(`types.${point.type}`), point.hoursText)}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {point.addressText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  name: { flex: 1 },
});
