import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapPreview } from '@/components/map/MapPreview';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useDialPhone } from '@/hooks/useDialPhone';
import type { Schemas } from '@/lib/api/client';
import { formatPhone } from '@/lib/phone';

/** The phone number, area and map pin of a target. The map loads only on request, to keep lists light. */
export function SnapshotContact({ content }: { content: Schemas['ContentSnapshot'] }) {
  const { t } = useTranslation('moderation');
  const dialPhone = useDialPhone();
  // A recycled card gets other content, for which the map starts closed.
  const [mappedContent, setMappedContent] = useState<Schemas['ContentSnapshot']>();
  const isMapOpen = mappedContent === content;
  const { contactPhone, areaName, lat, lng } = content;
  const coordinates = lat !== undefined && lng !== undefined ? { lat, lng } : undefined;
  if (!contactPhone && !areaName && !coordinates) return null;

  return (
    <>
      <View style={styles.row}>
        {contactPhone ? (
          <Detail
            icon="call-outline"
            label={formatPhone(contactPhone)}
            onPress={() => void dialPhone(contactPhone)}
          />
        ) : null}
        {areaName ? <Detail icon="location-outline" label={areaName} /> : null}
        {coordinates && (
          <Detail
            icon="map-outline"
            color="accent"
            label={t('snapshot.viewOnMap')}
            onPress={() => setMappedContent(isMapOpen ? undefined : content)}
          />
        )}
      </View>
      {coordinates && isMapOpen && (
        <MapPreview coordinates={coordinates} title={areaName ?? t('snapshot.location')} />
      )}
    </>
  );
}

type DetailProps = {
  icon: IconName;
  label: string;
  color?: 'textMuted' | 'accent';
  onPress?: () => void;
};

function Detail({ icon, label, color = 'textMuted', onPress }: DetailProps) {
  const content = (
    <>
      <Icon name={icon} size={16} color={color} />
      <Text variant="secondary" color={color} style={styles.label}>
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.detail}>{content}</View>;
  return (
    <Touchable hitSlop={spacing.sm} onPress={onPress} style={styles.detail}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  detail: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 28,
  },
  label: { flexShrink: 1 },
});
