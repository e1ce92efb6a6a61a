import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { PagedList } from '@/components/query/PagedList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Schemas } from '@/lib/api/client';
import { useFavorites, useSetFavorite } from '@/lib/api/favorites';
import { formatDate } from '@/lib/time';
import type { ScreenProps } from '@/navigation/types';

import { ListingRow } from '../components/ListingRow';

export function FavoritesScreen({ navigation }: ScreenProps<'Favorites'>) {
  const { t } = useTranslation('listings');
  const favoritesQuery = useFavorites();
  return (
    <Screen title={t('favorites.title')}>
      <PagedList
        query={favoritesQuery}
        keyExtractor={(favorite) => favorite.listingId}
        getItemType={(favorite) => (favorite.listing ? 'available' : 'unavailable')}
        renderItem={(favorite) =>
          favorite.listing ? (
            <ListingRow listing={favorite.listing} />
          ) : (
            <UnavailableFavorite key={favorite.listingId} favorite={favorite} />
          )
        }
        empty={{
          icon: 'heart',
          hue: 'pink',
          title: t('favorites.empty'),
          message: t('favorites.emptyMessage'),
          action: {
            label: t('favorites.browse'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
          },
        }}
      />
    </Screen>
  );
}

function UnavailableFavorite({ favorite }: { favorite: Schemas['Favorite'] }) {
  const { t } = useTranslation(['listings', 'common']);
  const isOnline = useIsOnline();
  const setFavorite = useSetFavorite(favorite.listingId);
  const removeFavorite = () =>
    setFavorite.mutate(false, {
      onSuccess: () => showToast(t('favorites.removed')),
      onError: showErrorToast,
    });

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text weight="semibold" color="textMuted" numberOfLines={2}>
          {favorite.closedTitle ?? t('favorites.unknownTitle')}
        </Text>
        <View style={styles.details}>
          <Tag label={t('favorites.unavailable')} />
          <Text variant="caption" color="textMuted">
            {t('favorites.savedAt', { date: formatDate(favorite.savedAt) })}
          </Text>
        </View>
      </View>
      <Button
        size="small"
        variant="secondary"
        label={t('common:actions.remove')}
        loading={setFavorite.isPending}
        disabled={!isOnline}
        onPress={removeFavorite}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
