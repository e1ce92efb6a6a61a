import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/FloatingButton';
import { SearchBar } from '@/components/ui/SearchBar';
import { parseCategory } from '@/constants/categories';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/types';

import { ListingResults } from './ListingResults';
import { useSearchInput } from './useSearchInput';

export function ListingListScreen({ route, navigation }: ScreenProps<'ListingList'>) {
  const { t } = useTranslation(['listings', 'common']);
  const isOnline = useIsOnline();
  const { text, query, changeText, submitSearch } = useSearchInput(route.params?.query);
  const category = parseCategory(route.params?.category);
  const ownerId = route.params?.ownerId;
  const categoryName = category && t(`common:category.${category}`);
  const openEditor = () => navigation.navigate('PostEditor', { category });

  return (
    <Screen title={categoryName ?? t(ownerId ? 'list.ownerTitle' : 'list.allTitle')}>
      <SearchBar
        value={text}
        onChangeText={changeText}
        onSubmit={submitSearch}
        placeholder={
          categoryName
            ? t('list.searchIn', { category: categoryName })
            : t('home.searchPlaceholder')
        }
        style={styles.searchBar}
      />
      <ListingResults
        category={category}
        ownerId={ownerId}
        query={query}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        empty={
          ownerId
            ? { icon: 'person', title: t('list.ownerEmpty') }
            : {
                icon: 'megaphone',
                title: t('list.empty'),
                action: { label: t('list.emptyAction'), disabled: !isOnline, onPress: openEditor },
              }
        }
      />
      {!ownerId && <FloatingButton label={t('post')} disabled={!isOnline} onPress={openEditor} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
