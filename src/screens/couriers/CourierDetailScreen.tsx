import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { StaticMap } from '@/components/map/StaticMap';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { copyText } from '@/components/ui/copyText';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useDevicePosition } from '@/hooks/useDevicePosition';
import { useDialPhone } from '@/hooks/useDialPhone';
import { useMapNavigation } from '@/hooks/useMapNavigation';
import { useCourierPoint } from '@/lib/api/couriers';
import { formatDistance, getDistanceKm } from '@/lib/geo/distance';
import { formatPhone } from '@/lib/phone';
import type { ScreenProps } from '@/navigation/types';
import { useHasRole } from '@/state/session';

import { CourierPointFallback } from './CourierPointFallback';
import { COURIER_TYPE_TILES } from './courierTypes';
import { ModeratorActions } from './ModeratorActions';

export function CourierDetailScreen({ route }: ScreenProps<'CourierDetail'>) {
  const { t } = useTranslation(['couriers', 'common', 'map']);
  const pointQuery = useCourierPoint(route.params.pointId);
  const position = useDevicePosition().data?.position;
  const isModerator = useHasRole('moderator');
  const dialPhone = useDialPhone();
  const { openNavigation, navigationSheet } = useMapNavigation();
  const point = pointQuery.data;
  if (!point) return <CourierPointFallback title={t('detail.title')} query={pointQuery} />;

  const distance = position && formatDistance(getDistanceKm(position, point));
  const startNavigation = () =>
    openNavigation({ name: point.name, address: point.addressText, coordinates: point });

  return (
    <Screen
      scroll
      title={t('detail.title')}
      footer={
        <View style={styles.actions}>
          {point.phone ? (
            <Button
              variant="secondary"
              icon="call"
              label={t('common:actions.call')}
              onPress={() => dialPhone(point.phone)}
              style={styles.action}
            />
          ) : null}
          <Button
            icon="navigate"
            label={t('map:navigation.action')}
            onPress={startNavigation}
            style={styles.action}
          />
        </View>
      }
    >
      <Card padded={false}>
        <StaticMap
          coordinates={point}
          height={200}
          label={t('map:preview.mapOf', { title: point.name })}
          onPress={startNavigation}
        />
        <View style={styles.heading}>
          <IconTile {...COURIER_TYPE_TILES[point.type]} size={56} />
          <View style={styles.titles}>
            <Text selectable variant="section">
              {point.name}
            </Text>
            <View style={styles.tags}>
              <Tag label={t(`types.${point.type}`)} />
              {distance && <Tag tone="accent" label={t('map:preview.distance', { distance })} />}
            </View>
          </View>
        </View>
      </Card>
      <ListSection footer={t('detail.reminder')}>
        <ListRow
          icon="location-outline"
          title={point.addressText}
          subtitle={t('fields.addressText')}
          trailing={<Icon name="copy-outline" size={18} color="textMuted" />}
          showChevron={false}
          onPress={() => copyText(`${point.addressText} ${point.name}`, t('detail.addressCopied'))}
        />
        <ListRow
          icon="time-outline"
          title={point.hoursText || t('detail.unknown')}
          subtitle={t('fields.hoursText')}
        />
        <ListRow
          icon="call-outline"
          title={point.phone ? formatPhone(point.phone) : t('detail.unknown')}
          subtitle={t('fields.phone')}
        />
      </ListSection>
      {isModerator && <ModeratorActions point={point} />}
      {navigationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  titles: { flex: 1, gap: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1 },
});
