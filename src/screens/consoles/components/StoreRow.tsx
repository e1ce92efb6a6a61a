import { StoreImage } from '@/components/store/StoreImage';
import type { Order } from '@/lib/api/orders';

import { CONTACT_IMAGE_SIZE, ContactRow } from './ContactRow';
import { NavigateButton } from './NavigateButton';

export function StoreRow({ store, canNavigate }: { store: Order['store']; canNavigate: boolean }) {
  return (
    <ContactRow
      image={<StoreImage url={store.imageUrl} name={store.name} size={CONTACT_IMAGE_SIZE} />}
      title={store.name}
      subtitle={store.addressText}
      contact={store}
    >
      {canNavigate && (
        <NavigateButton name={store.name} address={store.addressText} position={store} />
      )}
    </ContactRow>
  );
}
