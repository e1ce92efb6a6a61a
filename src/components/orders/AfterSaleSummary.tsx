import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImageGrid } from '@/components/media/ImageGrid';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/client';
import type { Order } from '@/lib/api/orders';
import { formatMoney } from '@/lib/money';
import { formatDateTime } from '@/lib/time';

import { DetailRow } from './DetailRow';

const STATE_TONES = {
  open: 'warning',
  approved: 'success',
  denied: 'danger',
  escalated: 'accent',
} as const;

export function AfterSaleTag({ state }: { state: Schemas['AfterSaleState'] }) {
  const { t } = useTranslation('food');
  return <Tag label={t(`afterSale.state.${state}`)} tone={STATE_TONES[state]} />;
}

/** The reason, photos and outcome of an order's after-sales case. Renders nothing without a case. */
export function AfterSaleSummary({ order: { afterSale } }: { order: Order }) {
  const { t } = useTranslation('food');
  if (!afterSale) return null;
  const { storeReason, moderatorReason, refundFen } = afterSale;
  return (
    <View style={styles.summary}>
      <SectionHeader
        size="small"
        title={t('afterSale.title')}
        trailing={<AfterSaleTag state={afterSale.state} />}
      />
      <View>
        <Text>{afterSale.reason}</Text>
        <Text variant="caption" color="textMuted">
          {formatDateTime(afterSale.createdAt)}
        </Text>
      </View>
      <ImageGrid urls={afterSale.imageUrls} columnCount={4} />
      {storeReason ? (
        <Notice
          tone="neutral"
          icon="storefront"
          title={t('afterSale.storeReply')}
          message={storeReason}
        />
      ) : null}
      {moderatorReason ? (
        <Notice
          tone="accent"
          icon="shield-checkmark"
          title={t('afterSale.moderatorReply')}
          message={moderatorReason}
        />
      ) : null}
      {refundFen !== undefined && (
        <DetailRow label={t('afterSale.refund')} value={formatMoney(refundFen)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm } });
