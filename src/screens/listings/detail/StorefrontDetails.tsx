import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useDialPhone } from '@/hooks/useDialPhone';
import type { Listing } from '@/lib/api/listings';
import { formatPhone } from '@/lib/phone';
import { formatDate } from '@/lib/time';

import { formatListingKind } from '../components/listingLabels';

export function StorefrontDetails({ listing }: { listing: Listing }) {
  const { t } = useTranslation('listings');
  const dialPhone = useDialPhone();
  return (
    <ListSection title={listing.title}>
      <ListRow
        icon="pricetag-outline"
        title={t('filter.category')}
        value={formatListingKind(listing)}
      />
      {listing.areaName ? (
        <ListRow icon="map-outline" title={t('filter.area')} value={listing.areaName} />
      ) : null}
      <ListRow icon="person-outline" title={t('detail.contact')} value={listing.owner.nickname} />
      <ListRow
        icon="call-outline"
        title={t('detail.phone')}
        value={formatPhone(listing.contactPhone)}
        onPress={() => void dialPhone(listing.contactPhone)}
      />
      <ListRow
        icon="shirt-outline"
        title={t('detail.productCount')}
        value={String(listing.productCount)}
      />
      <ListRow
        icon="calendar-outline"
        title={t('filter.age')}
        value={formatDate(listing.publishedAt ?? listing.submittedAt)}
      />
    </ListSection>
  );
}
