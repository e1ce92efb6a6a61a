import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/query/PagedList';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBar } from '@/components/ui/SearchBar';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useDevicePosition } from '@/hooks/useDevicePosition';
import { useCourierPoints } from '@/lib/api/couriers';
import { formatDistance } from '@/lib/geo/distance';
import type { ScreenProps } from '@/navigation/types';
import { useHasRole } from '@/state/session';

import { CourierPointSummary } from '../CourierPointSummary';
import { COURIER_TYPES } from '../courierTypes';
import {
  filterEntries,
  sortEntries,
  type DirectoryEntry,
  type DirectoryFilter,
} from './directoryEntries';
import { LocationBanner } from './LocationBanner';

const NO_FILTER: DirectoryFilter = { type: null, searchText: '' };

export function CourierDirectoryScreen({ navigation }: ScreenProps<'CourierDirectory'>) {
  const { t } = useTranslation(['couriers', 'common']);
  const isModerator = useHasRole('moderator');
  const pointsQuery = useCourierPoints();
  const positionQuery = useDevicePosition();
  const [filter, setFilter] = useState(NO_FILTER);
  const appliedFilter = useDeferredValue(filter);

  const points = pointsQuery.data;
  const position = positionQuery.data?.position;
  const sortedEntries = useMemo(() => points && sortEntries(points, position), [points, position]);
  const entries = useMemo(
    () => sortedEntries && filterEntries(sortedEntries, appliedFilter),
    [sortedEntries, appliedFilter],
  );

  const openImport = () => navigation.navigate('CourierImport');
  const emptyDirectory: EmptyStateProps = {
    icon: 'cube',
    hue: 'orange',
    title: t('directory.empty'),
    message: t(isModerator ? 'directory.emptyModeratorMessage' : 'directory.emptyMessage'),
    action: isModerator ? { label: t('import.title'), onPress: openImport } : undefined,
  };
  const emptyResult: EmptyStateProps = {
    icon: 'search',
    title: t('directory.noMatch'),
    message: t('directory.noMatchMessage'),
    action: { label: t('directory.showAll'), onPress: () => setFilter(NO_FILTER) },
  };

  function refreshDirectory() {
    // The position can take 10 s, which the spinner does not wait for.
    void positionQuery.refetch();
    return pointsQuery.refetch();
  }

  function renderEntry({ point, distanceKm }: DirectoryEntry) {
    const distance = distanceKm !== undefined && (
      <Text numeric variant="secondary" color="accent">
        {formatDistance(distanceKm)}
      </Text>
    );
    return (
      <Card
        testID="courier-point"
        onPress={() => navigation.navigate('CourierDetail', { pointId: point.id })}
      >
        <CourierPointSummary point={point} trailing={distance} />
      </Card>
    );
  }

  return (
    <Screen
      title={t('directory.title')}
      headerRight={
        isModerator && (
          <>
            <IconButton
              icon="cloud-upload-outline"
              label={t('import.title')}
              onPress={openImport}
            />
            <IconButton
              icon="add"
              size={28}
              label={t('editor.addTitle')}
              onPress={() => navigation.navigate('CourierEditor')}
            />
          </>
        )
      }
    >
      <View style={styles.filters}>
        <SearchBar
          value={filter.searchText}
          onChangeText={(searchText) => setFilter({ ...filter, searchText })}
          placeholder={t('directory.search')}
          style={styles.search}
        />
        <ChipRow<DirectoryFilter['type']>
          options={[
            { value: null, label: t('common:all') },
            ...COURIER_TYPES.map((type) => ({ value: type, label: t(`types.${type}`) })),
          ]}
          value={filter.type}
          onChange={(type) => setFilter({ ...filter, type })}
        />
      </View>
      <PagedList
        query={{ ...pointsQuery, data: entries }}
        keyExtractor={({ point }) => point.id}
        renderItem={renderEntry}
        onRefresh={refreshDirectory}
        header={entries?.length ? <LocationBanner result={positionQuery.data} /> : null}
        skeleton={<SkeletonRows count={6} imageSize={48} />}
        empty={points?.length ? emptyResult : emptyDirectory}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.xs },
  search: { marginHorizontal: spacing.lg },
});
