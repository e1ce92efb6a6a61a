import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { MapPreview } from '@/components/map/MapPreview';
import { ImageGrid } from '@/components/media/ImageGrid';
import { QueryView } from '@/components/query/QueryView';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useDialPhone } from '@/hooks/useDialPhone';
import { useStore, type StoreDetail } from '@/lib/api/stores';
import { getCoordinates } from '@/lib/geo/coordinates';
import { formatPhone } from '@/lib/phone';
import { joinDetails } from '@/lib/text';
import type { ScreenProps } from '@/navigation/types';

import { formatDeliveryFee, formatMinimumOrder, formatRadius } from '../storeFacts';
import { StoreSummary } from '../StoreSummary';

export function StoreInfoScreen({ route }: ScreenProps<'StoreInfo'>) {
  const { t } = useTranslation('food');
  const query = useStore(route.params.storeId);
  return (
    <Screen scroll title={t('store.info')}>
      <QueryView
        query={query}
        removedTitle={t('store.removed')}
        skeleton={<SkeletonRows count={3} />}
      >
        {(store) => <StoreInfo store={store} />}
      </QueryView>
    </Screen>
  );
}

function StoreInfo({ store }: { store: StoreDetail }) {
  const { t } = useTranslation('food');
  const dialPhone = useDialPhone();
  const { phone, addressText, deliveryRadiusMeters, licenseImageUrl } = store;
  const pin = getCoordinates(store);
  return (
    <>
      <Card>
        <StoreSummary
          store={store}
          detailLines={[
            joinDetails(
              formatMinimumOrder(store, t),
              store.supportsDelivery && formatDeliveryFee(store, t),
            ),
          ]}
        />
      </Card>
      <ListSection>
        <ListRow icon="time-outline" title={store.hoursText} subtitle={t('store.hours')} />
        {phone ? (
          <ListRow
            icon="call-outline"
            title={formatPhone(phone)}
            subtitle={t('store.phone')}
            onPress={() => dialPhone(phone)}
          />
        ) : null}
        {addressText && !pin ? (
          <ListRow icon="location-outline" title={addressText} subtitle={t('store.address')} />
        ) : null}
        {store.supportsDelivery && deliveryRadiusMeters !== undefined && (
          <ListRow
            icon="bicycle-outline"
            title={formatRadius(deliveryRadiusMeters, t)}
            subtitle={t('store.radius')}
          />
        )}
      </ListSection>
      {pin && <MapPreview coordinates={pin} title={store.name} address={addressText} />}
      <SectionHeader size="small" title={t('store.license')} />
      {licenseImageUrl ? (
        <ImageGrid urls={[licenseImageUrl]} />
      ) : (
        <Notice tone="neutral" message={t('store.noLicense')} />
      )}
    </>
  );
}
