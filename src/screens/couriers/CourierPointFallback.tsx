import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { QueryFallback } from '@/components/query/QueryFallback';
import type { QueryState } from '@/components/query/queryState';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { radius } from '@/constants/theme';
import type { CourierPoint } from '@/lib/api/couriers';

type CourierPointFallbackProps = { title: string; query: QueryState<CourierPoint | null> };

/** The screen for a point that is loading, failed to load or is not in the directory. */
export function CourierPointFallback({ title, query }: CourierPointFallbackProps) {
  const { t } = useTranslation(['couriers', 'common']);
  const navigation = useNavigation();
  const skeleton = (
    <>
      <Skeleton height={200} borderRadius={radius.card} />
      <SkeletonRows count={2} imageSize={56} />
    </>
  );
  return (
    <Screen scroll title={title}>
      {query.data === null && !query.isFetching ? (
        <EmptyState
          icon="cube"
          hue="indigo"
          title={t('detail.removed')}
          action={{ label: t('common:actions.goBack'), onPress: navigation.goBack }}
        />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </Screen>
  );
}
