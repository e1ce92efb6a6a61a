import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldLayout } from '@/components/form/FieldLayout';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useMapAvailability } from '@/hooks/useMapAvailability';
import type { Coordinates } from '@/lib/geo/coordinates';

import { MapPicker } from './MapPicker';
import { StaticMap } from './StaticMap';

type LocationFieldProps = {
  label: string;
  value: Coordinates | null;
  onChange: (value: Coordinates | null) => void;
  error?: string;
  /** A required field is not marked "(optional)" and cannot be cleared. */
  required?: boolean;
  /** From `useFormField`, so that the form can scroll to the field. */
  containerRef?: Ref<View>;
};

/** A form row that opens the Map Picker and shows the chosen place. */
export function LocationField({
  label,
  value,
  onChange,
  error,
  required = false,
  containerRef,
}: LocationFieldProps) {
  const { t } = useTranslation(['map', 'common']);
  const hasMap = useMapAvailability();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const prompt = hasMap ? t('field.chooseOnMap') : t('field.locate');
  const openPicker = () => setIsPickerOpen(true);

  function confirmLocation(coordinates: Coordinates) {
    setIsPickerOpen(false);
    onChange(coordinates);
  }

  return (
    <FieldLayout ref={containerRef} error={error}>
      <Card padded={false}>
        <View style={styles.row}>
          <View style={styles.opener}>
            <ListRow
              icon={value ? 'location' : 'location-outline'}
              title={required ? label : t('common:form.optionalLabel', { label })}
              value={value ? t('field.chosen') : prompt}
              onPress={openPicker}
            />
          </View>
          {value && !required && (
            <IconButton
              icon="close-circle"
              color="textMuted"
              size={20}
              label={t('field.clear')}
              onPress={() => onChange(null)}
            />
          )}
        </View>
        {value && (
          <StaticMap
            coordinates={value}
            height={112}
            label={t('field.change')}
            onPress={openPicker}
          />
        )}
      </Card>
      {isPickerOpen && (
        <MapPicker
          initialValue={value}
          onConfirm={confirmLocation}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  opener: { flex: 1 },
});
