import { useTranslation } from 'react-i18next';

import { useCourierPoint } from '@/lib/api/couriers';
import type { ScreenProps } from '@/navigation/types';

import { CourierPointFallback } from '../CourierPointFallback';
import { CourierPointForm } from './CourierPointForm';

export function CourierEditorScreen({ route }: ScreenProps<'CourierEditor'>) {
  const pointId = route.params?.pointId;
  return pointId ? <ExistingPointEditor pointId={pointId} /> : <CourierPointForm />;
}

function ExistingPointEditor({ pointId }: { pointId: string }) {
  const { t } = useTranslation('couriers');
  const pointQuery = useCourierPoint(pointId);
  if (pointQuery.data) return <CourierPointForm point={pointQuery.data} />;
  return <CourierPointFallback title={t('editor.editTitle')} query={pointQuery} />;
}
