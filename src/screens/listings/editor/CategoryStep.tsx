import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { CATEGORIES, LISTING_CATEGORIES, type ListingCategory } from '@/constants/categories';
import { spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useListingDrafts, type ListingDraft } from '@/state/listingDrafts';

import { ListingDraftCard } from '../components/ListingDraftCard';

type CategoryStepProps = {
  onSelectCategory: (category: ListingCategory) => void;
  onResumeDraft: (draft: ListingDraft) => void;
};

/** The first step of a new listing: continue the latest draft, or choose a category. */
export function CategoryStep({ onSelectCategory, onResumeDraft }: CategoryStepProps) {
  const { t } = useTranslation(['listings', 'common']);
  const isNarrow = useIsNarrow();
  const latestDraft = useListingDrafts().find((draft) => draft.editedVersion === undefined);

  return (
    <Screen scroll title={t('editor.createTitle')} offlineMessage={t('editor.offline')}>
      {latestDraft && (
        <ListingDraftCard draft={latestDraft} onOpen={() => onResumeDraft(latestDraft)} />
      )}
      <SectionHeader title={t('editor.chooseCategory')} />
      <View style={styles.grid}>
        {LISTING_CATEGORIES.map((category) => (
          <View key={category} style={[styles.cell, { width: isNarrow ? '100%' : '50%' }]}>
            <Card
              padded={false}
              accessibilityLabel={t(`common:category.${category}`)}
              onPress={() => onSelectCategory(category)}
              style={styles.card}
            >
              <IconTile icon={CATEGORIES[category].icon} hue={CATEGORIES[category].hue} size={40} />
              <View style={styles.texts}>
                <Text variant="secondary" weight="semibold">
                  {t(`common:category.${category}`)}
                </Text>
                <Text variant="caption" color="textMuted">
                  {t(`tagline.${category}`)}
                </Text>
              </View>
            </Card>
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 68,
    padding: spacing.md,
  },
  texts: { flex: 1 },
});
