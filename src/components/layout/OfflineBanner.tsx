import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Renders nothing while the device is online. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Notice icon="cloud-offline" message={message ?? t('offline.banner')} style={styles.banner} />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
