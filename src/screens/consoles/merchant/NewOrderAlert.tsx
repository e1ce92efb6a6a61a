import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '@/adapters/AdaptersContext';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMerchantQueue } from '@/lib/api/consoles';
import { useHasRole } from '@/state/session';

type NewOrderAlertProps = { isConsoleFocused: boolean; children: ReactNode };

/**
 * Rings on every screen while a merchant's order waits, and shows a banner that opens the console.
 * The banner's height is added to the top inset of `children`, so that it covers no content.
 */
export function NewOrderAlert({ isConsoleFocused, children }: NewOrderAlertProps) {
  const insets = useSafeAreaInsets();
  const isMerchant = useHasRole('merchant');
  const [bannerHeight, setBannerHeight] = useState(0);
  return (
    <>
      <SafeAreaInsetsContext value={{ ...insets, top: insets.top + bannerHeight }}>
        {children}
      </SafeAreaInsetsContext>
      <View
        testID="new-order-alert"
        onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
        style={[styles.container, { top: insets.top }]}
      >
        {isMerchant && <MerchantAlert isBannerHidden={isConsoleFocused} />}
      </View>
    </>
  );
}

function MerchantAlert({ isBannerHidden }: { isBannerHidden: boolean }) {
  const { t } = useTranslation('consoles');
  const navigation = useNavigation();
  const { orderAlert } = useAdapters();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const queue = useMerchantQueue('open');
  const waitingCount = queue.data?.filter((order) => order.status === 'pending').length ?? 0;
  // A queue that is restored from the cache, offline or in the background may be out of date.
  const shouldRing = waitingCount > 0 && queue.isFetchedAfterMount && isOnline && isForeground;
  const label = t('merchant.showNewOrders', { count: waitingCount });

  useAnnouncement(shouldRing ? label : undefined);
  useEffect(() => (shouldRing ? orderAlert.startRinging() : undefined), [orderAlert, shouldRing]);

  if (!shouldRing || isBannerHidden) return null;
  return (
    <View style={styles.banner}>
      <Button
        icon="notifications"
        label={label}
        onPress={() => navigation.navigate('MerchantConsole', { tab: 'new' }, { pop: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
