import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useDevicePosition } from '@/hooks/useDevicePosition';
import { useMapNavigation } from '@/hooks/useMapNavigation';
import type { Coordinates } from '@/lib/geo/coordinates';
import { formatDistance, getDistanceKm } from '@/lib/geo/distance';
import { joinDetails } from '@/lib/text';

import { StaticMap } from './StaticMap';

type MapPreviewProps = {
  coordinates: Coordinates;
  /** The destination's name in the map app, and the caption when there is no `address`. */
  title: string;
  address?: string;
};

/** A map card that opens navigation. It shows the distance if location is already permitted. */
export function MapPreview({ coordinates, title, address }: MapPreviewProps) {
  const { t } = useTranslation('map');
  const { openNavigation, navigationSheet } = useMapNavigation();
  const position = useDevicePosition().data?.position;
  const distance = position && formatDistance(getDistanceKm(position, coordinates));
  const startNavigation = () => openNavigation({ name: title, address, coordinates });

  return (
    <Card padded={false}>
      <StaticMap
        coordinates={coordinates}
        height={120}
        label={t('preview.mapOf', { title })}
        onPress={startNavigation}
      />
      <Touchable onPress={startNavigation} style={styles.caption}>
        <Text variant="secondary" style={styles.address}>
          {joinDetails(address ?? title, distance && t('preview.distance', { distance }))}
        </Text>
        <Icon name="navigate" size={15} color="accent" />
        <Text variant="secondary" weight="bold" color="accent">
          {t('navigation.action')}
        </Text>
      </Touchable>
      {navigationSheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  address: { flex: 1, marginRight: spacing.sm },
});
