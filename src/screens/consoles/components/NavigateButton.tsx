import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useMapNavigation } from '@/hooks/useMapNavigation';
import { getCoordinates } from '@/lib/geo/coordinates';

type NavigateButtonProps = {
  name: string;
  address?: string;
  position: { lat?: number; lng?: number };
};

/** Without a pin the map app searches for the address. */
export function NavigateButton({ name, address, position }: NavigateButtonProps) {
  const { t } = useTranslation('consoles');
  const { openNavigation, navigationSheet } = useMapNavigation();
  const coordinates = getCoordinates(position);
  if (!coordinates && !address) return null;
  return (
    <>
      <IconButton
        icon="navigate-outline"
        color="accent"
        size={22}
        label={t('order.navigate', { name })}
        onPress={() => openNavigation({ coordinates, name, address })}
      />
      {navigationSheet}
    </>
  );
}
