import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/components/overlay/toast';
import { IconButton } from '@/components/ui/IconButton';
import { useGuardedAction } from '@/hooks/useGuardedAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSetFavorite } from '@/lib/api/favorites';
import type { Listing } from '@/lib/api/listings';

export function FavoriteButton({ listing: { id, isFavorite } }: { listing: Listing }) {
  const { t } = useTranslation('listings');
  const isOnline = useIsOnline();
  const runGuarded = useGuardedAction();
  const setFavorite = useSetFavorite(id);

  function toggleFavorite() {
    setFavorite.mutate(!isFavorite, {
      onSuccess: () => showToast(t(isFavorite ? 'favorites.removed' : 'detail.favoriteAdded')),
      onError: showErrorToast,
    });
  }

  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'danger' : 'textMuted'}
      size={26}
      label={t(isFavorite ? 'detail.removeFavorite' : 'detail.addFavorite')}
      disabled={!isOnline}
      onPress={() => runGuarded({ signIn: true }, toggleFavorite)}
    />
  );
}
