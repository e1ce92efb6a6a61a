import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useMerchantSummary } from '@/lib/api/consoles';
import { countPendingItems, useModerationCounts } from '@/lib/api/moderation';
import { useMyProductCounts } from '@/lib/api/products';

// Each is mounted only for its role, and renders nothing until it has a count above zero.

export function ProductCount() {
  const { t } = useTranslation('account');
  const { data: counts = {} } = useMyProductCounts();
  const count = Object.values<number>(counts).reduce((sum, value) => sum + value, 0);
  if (count === 0) return null;
  return (
    <Text variant="secondary" color="textMuted">
      {t('me.productCount', { count })}
    </Text>
  );
}

export function NewOrderTag() {
  const { t } = useTranslation('account');
  const count = useMerchantSummary().data?.pendingCount;
  return count ? <Tag tone="warning" label={t('me.newOrders', { count })} /> : null;
}

export function PendingReviewTag() {
  const { t } = useTranslation('account');
  const { data: counts } = useModerationCounts();
  const count = counts && countPendingItems(counts) + counts.reportedTargets;
  return count ? <Tag tone="warning" label={t('me.pendingItems', { count })} /> : null;
}
