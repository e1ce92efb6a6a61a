import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { BackButton } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBar } from '@/components/ui/SearchBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { LISTING_CATEGORIES } from '@/constants/categories';
import { spacing } from '@/constants/theme';
import type { ScreenProps } from '@/navigation/types';
import { useRecentSearches } from '@/state/recentSearches';

import { ListingResults } from './ListingResults';
import { useSearchInput } from './useSearchInput';
import { CategoryGrid } from '../components/CategoryGrid';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation(['listings', 'common']);
  const { text, query, changeText, submitSearch } = useSearchInput();

  const header = (
    <View style={styles.header}>
      <BackButton />
      <SearchBar
        autoFocus
        value={text}
        onChangeText={changeText}
        onSubmit={submitSearch}
        placeholder={t('search.placeholder')}
        style={styles.searchBar}
      />
      <Button
        variant="text"
        label={t('common:actions.search')}
        onPress={submitSearch}
        style={styles.submit}
      />
    </View>
  );

  return (
    <Screen header={header} scroll={query === ''}>
      {query === '' ? (
        <>
          <RecentSearches onSelect={submitSearch} />
          <View style={styles.section}>
            <SectionHeader size="small" title={t('search.browse')} />
            <CategoryGrid
              categories={LISTING_CATEGORIES}
              onSelect={(category) => navigation.navigate('ListingList', { category })}
            />
          </View>
        </>
      ) : (
        <ListingResults query={query} empty={{ icon: 'search', title: t('list.noMatches') }} />
      )}
    </Screen>
  );
}

function RecentSearches({ onSelect }: { onSelect: (query: string) => void }) {
  const { t } = useTranslation('listings');
  const { queries, clearQueries } = useRecentSearches();
  if (queries.length === 0) return null;
  return (
    <View>
      <SectionHeader
        size="small"
        title={t('search.recent')}
        trailing={
          <IconButton
            icon="trash-outline"
            size={18}
            color="textMuted"
            label={t('search.clearRecent')}
            onPress={clearQueries}
          />
        }
      />
      <ChipGroup>
        {queries.map((query) => (
          <Chip key={query} label={query} onPress={() => onSelect(query)} />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  searchBar: { flex: 1 },
  submit: { paddingHorizontal: spacing.md },
  section: { gap: spacing.md, marginTop: spacing.sm },
});
