import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StoreImage } from '@/components/store/StoreImage';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Store } from '@/lib/api/stores';

export const STORE_IMAGE_SIZE = 84;
const NARROW_STORE_IMAGE_SIZE = 64;

type StoreSummaryProps = {
  store: Pick<Store, 'name' | 'imageUrl' | 'open' | 'supportsDelivery' | 'supportsPickup'>;
  /** Lines under the name, such as fees or hours. Empty lines are skipped. */
  detailLines: readonly string[];
  /** Shown beside the name. */
  accessory?: ReactNode;
};

/** A store's image, name, details, open status and delivery and pickup badges. */
export function StoreSummary({ store, detailLines, accessory }: StoreSummaryProps) {
  const { t } = useTranslation('food');
  const imageSize = useIsNarrow() ? NARROW_STORE_IMAGE_SIZE : STORE_IMAGE_SIZE;
  const modeTone = store.open ? 'accent' : 'neutral';
  return (
    <View style={styles.summary}>
      <StoreImage url={store.imageUrl} name={store.name} size={imageSize} />
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <Text variant="cardTitle" weight="bold" numberOfLines={2} style={styles.name}>
            {store.name}
          </Text>
          {accessory}
        </View>
        <Text variant="caption" color="textMuted">
          {detailLines.filter(Boolean).join('\n')}
        </Text>
        <View style={styles.tags}>
          <Tag
            label={t(store.open ? 'store.open' : 'store.closed')}
            tone={store.open ? 'success' : 'neutral'}
          />
          {store.supportsDelivery && <Tag label={t('mode.delivery')} tone={modeTone} />}
          {store.supportsPickup && <Tag label={t('mode.pickup')} tone={modeTone} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
