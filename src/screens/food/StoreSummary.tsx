import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StoreImage } from '@/components/store/StoreImage';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Store } from '@/lib/api/stores';
import { joinDetails } from '@/lib/text';

export const STORE_IMAGE_SIZE = 84;

/** Keeps an amount on the line of its label. */
const NO_BREAK_SPACE = '\u00A0';

type StoreSummaryProps = {
  store: Pick<Store, 'name' | 'imageUrl' | 'open' | 'supportsDelivery' | 'supportsPickup'>;
  /** Short facts under the name, such as fees or hours. False entries are skipped. */
  facts: readonly (string | false)[];
  /** Shown beside the name. */
  accessory?: ReactNode;
};

/** A store's image, name, facts, open status and delivery and pickup badges. */
export function StoreSummary({ store, facts, accessory }: StoreSummaryProps) {
  const { t } = useTranslation('food');
  const modeTone = store.open ? 'accent' : 'neutral';
  return (
    <View style={styles.summary}>
      <StoreImage url={store.imageUrl} name={store.name} size={STORE_IMAGE_SIZE} />
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <Text variant="cardTitle" weight="bold" numberOfLines={2} style={styles.name}>
            {store.name}
          </Text>
          {accessory}
        </View>
        <Text variant="caption" color="textMuted">
          {joinDetails(...facts.map((fact) => fact && fact.replaceAll(' ', NO_BREAK_SPACE)))}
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
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
});
