import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '@/adapters/AdaptersContext';
import { Button } from '@/components/ui/Button';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMerchantQueue } from '@/lib/api/consoles';
import { useHasRole } from '@/state/session';

type NewOrderAlertProps = { isConsoleFocused: boolean };

/** Rings on every screen while a merchant's order waits, and covers the title with a link to the console. */
export function NewOrderAlert(props: NewOrderAlertProps) {
  return useHasRole('merchant') ? <MerchantAlert {...props} /> : null;
}

function MerchantAlert({ isConsoleFocused }: NewOrderAlertProps) {
  const { t } = useTranslation('consoles');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { orderAlert } = useAdapters();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const queue = useMerchantQueue('open');
  const waitingCount = queue.data?.filter((order) => order.status === 'pending').length ?? 0;
  // A queue that is restored from the cache, offline or in the background may be out of date.
  const shouldRing = waitingCount > 0 && queue.isFetchedAfterMount && isOnline && isForeground;

  useEffect(() => (shouldRing ? orderAlert.startRinging() : undefined), [orderAlert, shouldRing]);

  if (!shouldRing || isConsoleFocused) return null;
  return (
    <View role="alert" style={[styles.container, { top: insets.top + spacing.sm }]}>
      <Button
        size="small"
        icon="notifications"
        label={t('merchant.showNewOrders', { count: waitingCount })}
        onPress={() => navigation.navigate('MerchantConsole', undefined, { pop: true })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The side margins leave the header's buttons uncovered.
  container: {
    position: 'absolute',
    left: MIN_TOUCH_SIZE + spacing.sm,
    right: MIN_TOUCH_SIZE + spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  button: { borderRadius: radius.full },
});
