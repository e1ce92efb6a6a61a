import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { POST_COVER_SIZE, PostActions, PostSummary } from '@/components/content/PostSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ContentStatusTag } from '@/components/ui/ContentStatusTag';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Listing } from '@/lib/api/listings';
import { joinDetails } from '@/lib/text';
import { formatRelativeTime } from '@/lib/time';

import { ListingCover } from '../components/ListingCover';
import { formatExpiry, formatListingKind } from '../components/listingLabels';
import { getListingState } from '../components/listingState';
import { ListingStatusNotice } from '../components/ListingStatusNotice';
import { useOpenListing } from '../components/useOpenListing';
import { useOwnerActions } from '../components/useOwnerActions';

export function MyListingCard({ listing }: { listing: Listing }) {
  const { t } = useTranslation(['listings', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openListing = useOpenListing(listing.id);
  const actions = useOwnerActions(listing);
  const { status } = listing;
  const { isTakenDown, isPublic, canRenew } = getListingState(listing);
  const expiry = isPublic ? formatExpiry(listing.expiresAt) : undefined;
  const buttonProps = { size: 'small', variant: 'secondary', disabled: !isOnline } as const;

  return (
    <Card testID={`my-listing-${listing.id}`} style={styles.card}>
      <PostSummary
        cover={
          <ListingCover
            size={POST_COVER_SIZE}
            category={listing.category}
            title={listing.title}
            url={listing.imageUrls[0]}
          />
        }
        title={listing.title}
        details={joinDetails(
          formatListingKind(listing),
          expiry ?? formatRelativeTime(listing.submittedAt),
        )}
        tag={<ContentStatusTag status={status} isTakenDown={isTakenDown} />}
        onPress={openListing}
      />
      {(isTakenDown || status !== 'pending') && <ListingStatusNotice listing={listing} />}
      <PostActions>
        <Button {...buttonProps} label={t('common:actions.delete')} {...actions.delete} />
        {isPublic && (
          <Button {...buttonProps} label={t('common:actions.close')} {...actions.close} />
        )}
        {!isTakenDown && (
          <Button
            {...buttonProps}
            variant={status === 'rejected' ? 'primary' : 'secondary'}
            label={t(status === 'rejected' ? 'mine.fixAndResubmit' : 'common:actions.edit')}
            onPress={() => navigation.navigate('PostEditor', { listingId: listing.id })}
          />
        )}
        {canRenew && (
          <Button {...buttonProps} variant="primary" label={t('mine.renew')} {...actions.renew} />
        )}
      </PostActions>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
