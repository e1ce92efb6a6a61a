import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/query/PagedList';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { CATEGORIES, type ListingCategory } from '@/constants/categories';
import { useListings, type ListingFilters } from '@/lib/api/listings';
import { suggestCategories } from '@/lib/categorySuggestions';

import { CategorySuggestions } from './CategorySuggestions';
import { FilterBar, hasActiveFilter } from './FilterBar';
import { ListingCard, ListingGridSkeleton } from '../components/ListingCard';
import { ListingRow } from '../components/ListingRow';

const ICON_COVER_SIZE = 56;

type ListingResultsProps = {
  /** Fixes the category. Without it, the category is one of the filters. */
  category?: ListingCategory;
  ownerId?: string;
  query: string;
  /** Shown when there is no listing although neither a query nor a filter is active. */
  empty: EmptyStateProps;
  bottomPadding?: number;
};

/** The filter chips and the listings that match them. */
export function ListingResults({
  category,
  ownerId,
  query,
  empty,
  bottomPadding,
}: ListingResultsProps) {
  const { t } = useTranslation('listings');
  const navigation = useNavigation();
  const [filters, setFilters] = useState<ListingFilters>({});
  const request = {
    ...filters,
    category: category ?? filters.category,
    ownerId,
    q: query || undefined,
  };
  const listingsQuery = useListings(request);

  const definition = category && CATEGORIES[category];
  // Search results are rows, which have room for the matching excerpt.
  const isGrid = query === '' && definition?.allowsImages === true && !definition.isIndustry;
  const showsKind = !definition || definition.isProperty === true;
  const coverSize = definition && !definition.allowsImages ? ICON_COVER_SIZE : undefined;
  const suggestedCategories = request.category || ownerId ? [] : suggestCategories(query);

  function getEmptyState(): EmptyStateProps {
    if (hasActiveFilter(filters)) {
      const action = { label: t('list.clearFilters'), onPress: () => setFilters({}) };
      return {
        icon: 'funnel',
        title: t('list.noMatches'),
        message: t('list.noMatchesForFilters'),
        action,
      };
    }
    if (query === '') return empty;
    const message = t(
      suggestedCategories.length > 0 ? 'list.trySuggestion' : 'list.noMatchesForQuery',
    );
    const action = category && {
      label: t('list.searchAllCategories'),
      onPress: () => navigation.dispatch(StackActions.push('ListingList', { query, ownerId })),
    };
    return { icon: 'search', title: t('list.noMatches'), message, action };
  }

  return (
    <>
      <FilterBar fixedCategory={category} filters={filters} onChange={setFilters} />
      <PagedList
        // A new request starts at the top of a new list.
        key={JSON.stringify(request)}
        query={listingsQuery}
        numColumns={isGrid ? 2 : 1}
        keyExtractor={(listing) => listing.id}
        renderItem={(listing) =>
          isGrid ? (
            <ListingCard listing={listing} showsKind={showsKind} />
          ) : (
            <ListingRow
              listing={listing}
              query={query}
              showsKind={showsKind}
              coverSize={coverSize}
            />
          )
        }
        header={
          suggestedCategories.length > 0 && <CategorySuggestions categories={suggestedCategories} />
        }
        skeleton={isGrid ? <ListingGridSkeleton /> : undefined}
        empty={getEmptyState()}
        bottomPadding={bottomPadding}
      />
    </>
  );
}
