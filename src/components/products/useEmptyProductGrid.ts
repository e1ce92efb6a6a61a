import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useListing } from '@/lib/api/listings';
import { useHasRole, useSession } from '@/state/session';

/** The empty state of a storefront's products. The next action depends on who is viewing. */
export function useEmptyProductGrid(listingId: string): EmptyStateProps {
  const { t } = useTranslation('products');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isProductManager = useHasRole('productManager');
  const userId = useSession((session) => session.user?.id);
  const ownerId = useListing(listingId).data?.owner.id;
  const emptyState = { icon: 'shirt', title: t('grid.emptyTitle') } as const;

  if (userId === undefined || userId !== ownerId) {
    return { ...emptyState, message: t('grid.emptyMessage') };
  }
  if (!isProductManager) {
    return {
      ...emptyState,
      message: t('grid.needsRole'),
      action: { label: t('grid.contactOperator'), onPress: () => navigation.navigate('About') },
    };
  }
  return {
    ...emptyState,
    message: t('grid.ownerMessage'),
    action: {
      label: t('management.add'),
      disabled: !isOnline,
      onPress: () => navigation.navigate('ProductEditor', { listingId }),
    },
  };
}
