import { useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';

import { showToast } from '@/components/overlay/toast';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { IconButton } from '@/components/ui/IconButton';
import { APP_LINK_PREFIX } from '@/constants/links';
import type { Listing } from '@/lib/api/listings';

import { getListingState } from '../components/listingState';

/** Share, report and block. */
export function DetailActions({
  listing,
  variant,
}: {
  listing: Listing;
  variant: 'plain' | 'overlay';
}) {
  const { t } = useTranslation(['listings', 'common']);
  const navigation = useNavigation();
  const { isPublic } = getListingState(listing);

  // The message omits the phone number, which only the rate-limited detail route reveals.
  async function shareListing() {
    const message = t('detail.shareMessage', {
      title: listing.title,
      link: `${APP_LINK_PREFIX}listings/${listing.id}`,
    });
    try {
      await Share.share({ message });
    } catch {
      await Clipboard.setStringAsync(message);
      showToast(t('detail.linkCopied'));
    }
  }

  return (
    <View style={styles.actions}>
      {isPublic && (
        <IconButton
          icon="share-outline"
          size={22}
          variant={variant}
          label={t('common:actions.share')}
          onPress={shareListing}
        />
      )}
      <SafetyMenu
        targetType="listing"
        targetId={listing.id}
        owner={listing.owner}
        variant={variant}
        onHidden={navigation.goBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
