import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import type { Order } from '@/lib/api/orders';
import { formatDistance } from '@/lib/geo/distance';
import { joinDetails } from '@/lib/text';

import { CONTACT_IMAGE_SIZE, ContactRow } from './ContactRow';
import { NavigateButton } from './NavigateButton';

const METERS_PER_KILOMETER = 1000;

/** The destination of a delivery, or the customer who picks up. A rider sees only the distance before claiming. */
export function CustomerRow({ order, canNavigate }: { order: Order; canNavigate: boolean }) {
  const { t } = useTranslation('consoles');
  const { customer, addressSnapshot: address, distanceMeters } = order;
  const distance =
    distanceMeters === undefined ? '' : formatDistance(distanceMeters / METERS_PER_KILOMETER);

  if (order.mode === 'pickup') {
    return (
      <ContactRow
        image={<IconTile icon="person" hue="blue" size={CONTACT_IMAGE_SIZE} />}
        title={customer?.name ?? t('order.deletedUser')}
        subtitle={customer?.phone && t('order.phoneEnding', { digits: customer.phone.slice(-4) })}
        contact={customer}
      />
    );
  }
  const image = <IconTile icon="location" hue="orange" size={CONTACT_IMAGE_SIZE} />;
  if (!address) {
    return (
      <ContactRow
        image={image}
        title={distance ? t('rider.distanceFromStore', { distance }) : t('rider.unknownDistance')}
        subtitle={t('rider.addressAfterClaim')}
      />
    );
  }
  return (
    <ContactRow
      image={image}
      title={address.detail}
      subtitle={joinDetails(
        address.contactName,
        distance,
        address.lat === undefined && t('order.noPin'),
      )}
      contact={customer}
    >
      {canNavigate && (
        <NavigateButton name={address.detail} address={address.detail} position={address} />
      )}
    </ContactRow>
  );
}
