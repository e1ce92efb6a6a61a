import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Order } from '@/lib/api/orders';
import { getOrderHeadline, getOrderStage } from '@/lib/orderStage';
import { formatPickupNumber } from '@/lib/pickupNumber';

export function OrderHeadline({ order }: { order: Order }) {
  const { t } = useTranslation('food');
  const styles = useStyles();
  const stage = getOrderStage(order);
  const pickupNumber = formatPickupNumber(order.pickupNumber);
  const headline = t(`headline.${getOrderHeadline(order)}`);
  useAnnouncement(headline);
  return (
    <>
      <View>
        <Text role="heading" variant="pageTitle">
          {headline}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t('order.subtitle', { number: pickupNumber, store: order.store.name })}
        </Text>
      </View>
      {stage === 'readyForPickup' && (
        <View accessible style={styles.ticket}>
          <Text variant="secondary" color="onFill">
            {t('order.pickupNumber')}
          </Text>
          <Text numeric color="onFill" style={styles.number}>
            {pickupNumber}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ticket: {
    alignItems: 'center',
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.accentFill,
  },
  number: { fontSize: 52, lineHeight: 62, letterSpacing: 2 },
}));
