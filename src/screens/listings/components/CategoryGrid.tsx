import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CATEGORIES, type ListingCategory } from '@/constants/categories';
import { spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';

type CategoryGridProps = {
  categories: readonly ListingCategory[];
  onSelect: (category: ListingCategory) => void;
};

export function CategoryGrid({ categories, onSelect }: CategoryGridProps) {
  const { t } = useTranslation('common');
  const isNarrow = useIsNarrow();
  return (
    <Card padded={false} style={styles.grid}>
      {categories.map((category) => (
        <Touchable
          key={category}
          aria-label={t(`category.${category}`)}
          onPress={() => onSelect(category)}
          style={styles.cell}
        >
          <IconTile icon={CATEGORIES[category].icon} hue={CATEGORIES[category].hue} />
          <Text variant="caption" align="center" style={!isNarrow && styles.label}>
            {t(`category.${category}`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  cell: { width: '25%', alignItems: 'center', gap: 6, paddingVertical: 6 },
  label: { fontSize: 13 },
});
