import { useTranslation } from 'react-i18next';

import { DetailSkeleton } from '@/components/content/DetailSkeleton';
import { Screen } from '@/components/layout/Screen';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { QueryFallback, RefreshErrorNotice } from '@/components/query/QueryFallback';
import { getUsableData } from '@/components/query/queryState';
import { CATEGORIES } from '@/constants/categories';
import { useGuardedAction } from '@/hooks/useGuardedAction';
import { useSetFavorite } from '@/lib/api/favorites';
import { useListing } from '@/lib/api/listings';
import type { ScreenProps } from '@/navigation/types';

import { ContactBar } from './ContactBar';
import { DetailLayout } from './DetailLayout';
import { ListingBody } from './ListingBody';
import { OtherListings } from './OtherListings';
import { StorefrontBody } from './StorefrontBody';
import { ListingStatusNotice } from '../components/ListingStatusNotice';

export function ListingDetailScreen({ route }: ScreenProps<'ListingDetail'>) {
  const { t } = useTranslation('listings');
  const listingQuery = useListing(route.params.listingId);
  const listing = getUsableData(listingQuery);

  // Signing in reloads the listing and unmounts its body, so the pending action is kept here.
  const runGuarded = useGuardedAction();
  const setFavorite = useSetFavorite(route.params.listingId);

  function toggleFavorite() {
    const isFavorite = !listing?.isFavorite;
    const onSuccess = () => showToast(t(isFavorite ? 'detail.favoriteAdded' : 'favorites.removed'));
    runGuarded({ signIn: true }, () =>
      setFavorite.mutate(isFavorite, { onSuccess, onError: showErrorToast }),
    );
  }

  if (!listing) {
    return (
      <Screen title={t('detail.title')}>
        <QueryFallback
          query={listingQuery}
          skeleton={<DetailSkeleton />}
          removedTitle={t('detail.removed')}
        />
      </Screen>
    );
  }
  return (
    <DetailLayout
      key={listing.id}
      listing={listing}
      onRefresh={listingQuery.refetch}
      footer={<ContactBar listing={listing} onToggleFavorite={toggleFavorite} />}
    >
      <RefreshErrorNotice query={listingQuery} />
      <ListingStatusNotice listing={listing} />
      {CATEGORIES[listing.category].isIndustry ? (
        <StorefrontBody listing={listing} />
      ) : (
        <ListingBody listing={listing} />
      )}
      <OtherListings listing={listing} />
    </DetailLayout>
  );
}
