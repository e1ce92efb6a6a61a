import { useTranslation } from 'react-i18next';

import { DetailSkeleton } from '@/components/content/DetailSkeleton';
import { Screen } from '@/components/layout/Screen';
import { QueryFallback, RefreshErrorNotice } from '@/components/query/QueryFallback';
import { CATEGORIES } from '@/constants/categories';
import type { ScreenProps } from '@/navigation/types';
import { useSession } from '@/state/session';

import { ContactBar } from './ContactBar';
import { DetailLayout } from './DetailLayout';
import { ListingBody } from './ListingBody';
import { OtherListings } from './OtherListings';
import { OwnerBar } from './OwnerBar';
import { StorefrontBody } from './StorefrontBody';
import { useDisplayedListing } from './useDisplayedListing';
import { ListingStatusNotice } from '../components/ListingStatusNotice';

export function ListingDetailScreen({ route }: ScreenProps<'ListingDetail'>) {
  const { t } = useTranslation('listings');
  const { query: listingQuery, listing } = useDisplayedListing(route.params.listingId);
  const accountId = useSession((session) => session.user?.id);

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
      footer={
        listing.ownerId === accountId ? (
          <OwnerBar listing={listing} />
        ) : (
          <ContactBar listing={listing} />
        )
      }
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
