import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Listing } from '@/lib/api/listings';
import { formatPhone } from '@/lib/phone';
import { joinDetails } from '@/lib/text';

import { formatExpiry } from '../components/listingLabels';
import { getListingState } from '../components/listingState';
import { useOwnerActions } from '../components/useOwnerActions';

/** The owner's actions on Listing Detail, which notifications of decisions and expiry open. */
export function OwnerBar({ listing }: { listing: Listing }) {
  const { t } = useTranslation(['listings', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const actions = useOwnerActions(listing, () => navigation.isFocused() && navigation.goBack());
  const { isTakenDown, isPublic, canRenew } = getListingState(listing);
  const isRejected = listing.status === 'rejected';
  const writeProps = { disabled: !isOnline, style: styles.action };

  return (
    <>
      <Text variant="caption" color="textMuted">
        {joinDetails(
          `${t('editor.contactPhone')} ${formatPhone(listing.contactPhone)}`,
          isPublic && formatExpiry(listing.expiresAt),
        )}
      </Text>
      <View style={styles.bar}>
        {isPublic && (
          <Button
            {...writeProps}
            variant="secondary"
            label={t('detail.closeListing')}
            {...actions.close}
          />
        )}
        {!isPublic && !canRenew && (
          <Button
            {...writeProps}
            variant="danger"
            label={t('common:actions.delete')}
            {...actions.delete}
          />
        )}
        {!isTakenDown && (
          <Button
            icon={isRejected ? undefined : 'create-outline'}
            variant={canRenew ? 'secondary' : 'primary'}
            label={t(isRejected ? 'mine.fixAndResubmit' : 'common:actions.edit')}
            onPress={() => navigation.navigate('PostEditor', { listingId: listing.id })}
            style={isRejected ? styles.wideAction : styles.action}
          />
        )}
        {canRenew && <Button {...writeProps} label={t('mine.renew')} {...actions.renew} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1 },
  wideAction: { flex: 2 },
});
