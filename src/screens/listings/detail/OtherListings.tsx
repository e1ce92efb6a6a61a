import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { useListings, type Listing } from '@/lib/api/listings';
import { useSession } from '@/state/session';

import { ListingRow } from '../components/ListingRow';

const PREVIEW_COUNT = 3;

/** The poster's other listings, for a visitor. The section is supplementary, so it is absent until it has any. */
export function OtherListings({ listing }: { listing: Listing }) {
  const { t } = useTranslation('listings');
  const navigation = useNavigation();
  const { ownerId } = listing;
  const otherListings = useListings({ ownerId }).data?.filter(({ id }) => id !== listing.id) ?? [];
  const isOwner = useSession((session) => session.user?.id === ownerId);
  if (isOwner || otherListings.length === 0) return null;

  const openAll = () => navigation.dispatch(StackActions.push('ListingList', { ownerId }));
  return (
    <View style={styles.section}>
      <SectionHeader
        size="small"
        title={t('detail.otherListings')}
        trailing={
          <Button
            size="small"
            variant="text"
            label={t('detail.seeAll')}
            onPress={openAll}
            style={styles.seeAll}
          />
        }
      />
      {otherListings.slice(0, PREVIEW_COUNT).map((other) => (
        <ListingRow key={other.id} listing={other} coverSize={64} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  seeAll: { paddingHorizontal: 0 },
});
