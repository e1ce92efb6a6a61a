import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Address } from '@/lib/api/addresses';
import { getCoordinates } from '@/lib/geo/coordinates';
import { formatPhone } from '@/lib/phone';

export function AddressSummary({ address }: { address: Address }) {
  const { t } = useTranslation('food');
  return (
    <View style={styles.summary}>
      <Text weight="semibold">{address.detail}</Text>
      <View style={styles.contact}>
        <Text variant="secondary" color="textMuted">
          {address.contactName} · {formatPhone(address.phone)}
        </Text>
        {!getCoordinates(address) && <Tag label={t('addresses.noPin')} tone="warning" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2 },
  contact: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
