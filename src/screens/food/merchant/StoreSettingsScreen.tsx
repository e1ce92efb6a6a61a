import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { QueryFallback } from '@/components/query/QueryFallback';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useMyStore } from '@/lib/api/stores';

import { StoreSettingsForm } from './StoreSettingsForm';

/** Edits the merchant's store, or creates it. */
export function StoreSettingsScreen() {
  const { t } = useTranslation('food');
  const query = useMyStore();
  if (query.data !== undefined) return <StoreSettingsForm store={query.data ?? undefined} />;
  return (
    <Screen scroll title={t('settings.title')}>
      <QueryFallback query={query} skeleton={<SkeletonRows imageSize={0} />} />
    </Screen>
  );
}
