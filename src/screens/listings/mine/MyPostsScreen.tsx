import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusFilter } from '@/components/content/StatusFilter';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/query/PagedList';
import { Button } from '@/components/ui/Button';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Schemas } from '@/lib/api/client';
import { useMyListingCounts, useMyListings } from '@/lib/api/listings';
import type { ScreenProps } from '@/navigation/types';
import { useListingDrafts, type ListingDraft } from '@/state/listingDrafts';

import { MyListingCard } from './MyListingCard';
import { ListingDraftCard } from '../components/ListingDraftCard';

export function MyPostsScreen({ navigation }: ScreenProps<'MyPosts'>) {
  const { t } = useTranslation('listings');
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<Schemas['ContentStatus']>();
  const listingsQuery = useMyListings(status);
  const countsQuery = useMyListingCounts();
  const drafts = useListingDrafts();

  function openDraft({ id, editedVersion }: ListingDraft) {
    navigation.navigate(
      'PostEditor',
      editedVersion === undefined ? { draftId: id } : { listingId: id },
    );
  }

  function getEmptyState(): EmptyStateProps {
    if (status === undefined && drafts.length > 0)
      return { icon: 'document-text', title: t('mine.onlyDrafts') };
    return {
      icon: 'document-text',
      title: t(status ? 'mine.emptyForStatus' : 'list.empty'),
      action: {
        label: t('list.emptyAction'),
        disabled: !isOnline,
        onPress: () => navigation.navigate('PostEditor'),
      },
    };
  }

  return (
    <Screen
      title={t('mine.title')}
      headerRight={
        <Button
          size="small"
          variant="text"
          label={t('mine.newsPosts')}
          onPress={() => navigation.navigate('MyNewsPosts')}
          style={styles.newsLink}
        />
      }
    >
      <StatusFilter value={status} onChange={setStatus} counts={countsQuery.data} />
      <PagedList
        key={status}
        query={listingsQuery}
        onRefresh={() => Promise.all([listingsQuery.refetch(), countsQuery.refetch()])}
        keyExtractor={(listing) => listing.id}
        // The key keeps a recycled cell from inheriting another listing's request state.
        renderItem={(listing) => <MyListingCard key={listing.id} listing={listing} />}
        header={
          status === undefined &&
          drafts.length > 0 &&
          drafts.map((draft) => (
            <ListingDraftCard key={draft.id} draft={draft} onOpen={() => openDraft(draft)} />
          ))
        }
        empty={getEmptyState()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  newsLink: { flexShrink: 1, paddingHorizontal: spacing.md },
});
