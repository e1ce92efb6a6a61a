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

import { useOwnerActions } from '../mine/useOwnerActions';

/** The owner's actions on Listing Detail, which notifications of decisions and expiry open. */
export function OwnerBar({ listing }: { listing: Listing }) {
  const { t } = useTranslation(['listings', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const actions = useOwnerActions(listing);
  const { status } = listing;
  const isTakenDown = listing.takenDownAt !== undefined;
  const canRenew = status === 'closed' && !isTakenDown;
  const writeProps = { disabled: !isOnline, style: styles.action };

  return (
    <>
      <Text variant="caption" color="textMuted">
        {joinDetails(t('editor.contactPhone'), formatPhone(listing.contactPhone))}
      </Text>
      <View style={styles.bar}>
        {status === 'approved' && !isTakenDown && (
          <Button
            {...writeProps}
            variant="secondary"
            label={t('common:actions.close')}
            {...actions.close}
          />
        )}
        <Button
          icon="create-outline"
          variant={canRenew ? 'secondary' : 'primary'}
          label={t(status === 'rejected' ? 'mine.fixAndResubmit' : 'common:actions.edit')}
          disabled={isTakenDown}
          onPress={() => navigation.navigate('PostEditor', { listingId: listing.id })}
          style={styles.action}
        />
        {canRenew && <Button {...writeProps} label={t('mine.renew')} {...actions.renew} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1 },
});
