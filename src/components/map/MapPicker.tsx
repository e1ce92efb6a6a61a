import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ModalWindow } from '@/components/overlay/ModalWindow';
import { QueryView } from '@/components/query/QueryView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import { spacing } from '@/constants/theme';
import { useMapAvailability } from '@/hooks/useMapAvailability';
import { useConfig } from '@/lib/api/config';
import { formatCoordinates, type Coordinates } from '@/lib/geo/coordinates';

import { LocateRow } from './LocateRow';
import { TownMap } from './TownMap';

type MapPickerProps = {
  /** Where the pin starts; with null, at the town centre. */
  initialValue: Coordinates | null;
  onConfirm: (coordinates: Coordinates) => void;
  onClose: () => void;
};

/** A full-screen modal, open while it is mounted. Without a map it offers the position alone. */
export function MapPicker({ initialValue, onConfirm, onClose }: MapPickerProps) {
  const { t } = useTranslation('map');
  const configQuery = useConfig();
  const hasMap = useMapAvailability();
  const [chosenPin, setChosenPin] = useState(initialValue);
  const [center, setCenter] = useState(initialValue);
  const [recenterCount, setRecenterCount] = useState(0);
  const town = configQuery.data?.town;
  const pin = chosenPin ?? (hasMap && town ? { lat: town.lat, lng: town.lng } : null);

  function movePinToPosition(position: Coordinates) {
    setChosenPin(position);
    setCenter(position);
    setRecenterCount((count) => count + 1);
  }

  const footer = (
    <>
      <LocateRow onLocated={movePinToPosition} />
      <Button label={t('picker.confirm')} disabled={!pin} onPress={() => pin && onConfirm(pin)} />
    </>
  );

  return (
    <ModalWindow animationType="slide" onClose={onClose}>
      <Screen
        title={t('picker.title')}
        onBack={onClose}
        footer={footer}
        offlineMessage={t('picker.offline')}
      >
        {hasMap ? (
          <QueryView query={configQuery} skeleton={<Skeleton height={360} />} inset>
            {({ town: townCenter }) => (
              <View style={styles.map}>
                <TownMap
                  // The remount recentres a panned map even if the position is the same as before.
                  key={recenterCount}
                  center={center ?? townCenter}
                  pin={pin ?? townCenter}
                  onPinChange={setChosenPin}
                />
                <View style={styles.hint}>
                  <Tag tone="overlay" icon="hand-left" label={t('picker.hint')} />
                </View>
              </View>
            )}
          </QueryView>
        ) : pin ? (
          <EmptyState
            icon="location"
            hue="green"
            title={t('picker.located')}
            message={formatCoordinates(pin)}
          />
        ) : (
          <EmptyState icon="map" title={t('picker.noMap')} message={t('picker.noMapMessage')} />
        )}
      </Screen>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  hint: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    marginHorizontal: spacing.lg,
    pointerEvents: 'none',
  },
});
