import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useRequestPosition, type PositionResult } from '@/hooks/useDevicePosition';

/** Says how the list is sorted, and why. `result` is undefined while the position is being read. */
export function LocationBanner({ result }: { result: PositionResult | undefined }) {
  const { t } = useTranslation(['couriers', 'common']);
  const positionRequest = useRequestPosition();
  const requestPosition = () => positionRequest.mutate();

  if (!result || positionRequest.isPending) {
    return <Notice tone="neutral" icon="locate" message={t('location.locating')} />;
  }
  switch (result.failure) {
    case 'undetermined':
      return (
        <Notice
          tone="accent"
          icon="navigate"
          message={t('location.permissionReason')}
          action={{ label: t('location.allow'), onPress: requestPosition }}
        />
      );
    case 'denied':
      return (
        <Notice
          icon="location"
          message={t('location.denied')}
          action={{ label: t('location.allow'), onPress: requestPosition }}
        />
      );
    case 'blocked':
      return (
        <Notice
          icon="location"
          message={t('location.denied')}
          action={{ label: t('common:actions.openSettings'), onPress: Linking.openSettings }}
        />
      );
    case 'unavailable':
      return (
        <Notice
          icon="compass"
          message={t('location.unavailable')}
          action={{ label: t('common:actions.retry'), onPress: requestPosition }}
        />
      );
    case undefined:
      return <Notice tone="neutral" icon="navigate" message={t('location.sortedByDistance')} />;
  }
}
