import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/overlay/toast';
import { Button } from '@/components/ui/Button';
import { useDialPhone } from '@/hooks/useDialPhone';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useListing } from '@/lib/api/listings';
import type { Product } from '@/lib/api/products';

/** The main action: Call for a buyer, Edit for the owner. */
export function ProductAction({ product, isOwner }: { product: Product; isOwner: boolean }) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  if (!isOwner) return <CallButton listingId={product.listingId} />;
  return (
    <Button
      icon="create-outline"
      label={t('actions.edit')}
      disabled={product.takenDownAt !== undefined}
      onPress={() => navigation.navigate('ProductEditor', { productId: product.id })}
    />
  );
}

/** A product has no phone of its own: the number comes from the entry's rate-limited detail route. */
function CallButton({ listingId }: { listingId: string }) {
  const { t } = useTranslation('common');
  const dialPhone = useDialPhone();
  const isOnline = useIsOnline();
  const entryQuery = useListing(listingId);

  async function callStorefront() {
    const { data: entry, error } = entryQuery.data ? entryQuery : await entryQuery.refetch();
    if (entry) await dialPhone(entry.contactPhone);
    else showErrorToast(error);
  }

  return (
    <Button
      icon="call"
      label={t('actions.call')}
      loading={entryQuery.isLoading}
      disabled={!entryQuery.data && !isOnline}
      onPress={callStorefront}
    />
  );
}
