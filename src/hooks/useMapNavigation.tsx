import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { openAppLink } from '@/adapters/openAppLink';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { showToast } from '@/components/overlay/toast';
import {
  buildNavigationUrl,
  listMapApps,
  type MapApp,
  type NavigationDestination,
} from '@/lib/geo/navigationLinks';

/** `openNavigation` lets the user choose a map app. The caller renders `navigationSheet`. */
export function useMapNavigation() {
  const { t } = useTranslation('map');
  const [destination, setDestination] = useState<NavigationDestination | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openNavigation(nextDestination: NavigationDestination) {
    setDestination(nextDestination);
    setIsSheetOpen(true);
  }

  async function openMapApp(app: MapApp) {
    if (!destination) return;
    if (!(await openAppLink(buildNavigationUrl(app, destination, Platform.OS)))) {
      showToast(t('navigation.appMissing', { app: t(`navigation.apps.${app}`) }), 'error');
    }
  }

  const navigationSheet = (
    <OptionSheet
      visible={isSheetOpen}
      onClose={() => setIsSheetOpen(false)}
      title={t('navigation.title')}
      message={destination?.address ?? destination?.name}
      options={listMapApps(Platform.OS).map((app) => ({
        value: app,
        label: t(`navigation.apps.${app}`),
        icon: app === 'apple' ? 'logo-apple' : 'navigate-outline',
      }))}
      onSelect={openMapApp}
    />
  );
  return { openNavigation, navigationSheet };
}
