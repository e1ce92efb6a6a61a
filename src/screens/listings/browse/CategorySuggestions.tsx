import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { CATEGORIES, type ListingCategory } from '@/constants/categories';

export function CategorySuggestions({ categories }: { categories: readonly ListingCategory[] }) {
  const { t } = useTranslation(['listings', 'common']);
  const navigation = useNavigation();
  return (
    <ListSection>
      {categories.map((category) => (
        <ListRow
          key={category}
          leading={
            <IconTile icon={CATEGORIES[category].icon} hue={CATEGORIES[category].hue} size={32} />
          }
          title={t(`common:category.${category}`)}
          value={t('detail.seeAll')}
          onPress={() => navigation.dispatch(StackActions.push('ListingList', { category }))}
        />
      ))}
    </ListSection>
  );
}
