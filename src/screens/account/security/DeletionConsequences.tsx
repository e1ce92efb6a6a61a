import { useTranslation } from 'react-i18next';

import { ExplanationCard } from '@/components/ui/ExplanationCard';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Price } from '@/components/ui/Price';
import type { Schemas } from '@/lib/api/client';
import { joinDetails } from '@/lib/text';

const STAGES = [
  { name: 'hidden', icon: 'eye-off', hue: 'amber' },
  { name: 'restore', icon: 'arrow-undo', hue: 'green' },
  { name: 'purge', icon: 'trash', hue: 'pink' },
] as const;

export function DeletionConsequences({ preview }: { preview: Schemas['DeletionPreview'] }) {
  const { t } = useTranslation('account');
  return (
    <>
      <ListSection title={t('deletion.openOrders')}>
        {preview.openOrders.map((order) => (
          <ListRow
            key={order.id}
            title={order.storeName}
            subtitle={joinDetails(
              t(`deletion.party.${order.party}`),
              t(`deletion.effect.${order.effect}`),
            )}
            trailing={<Price fen={order.totalFen} />}
          />
        ))}
      </ListSection>
      <ExplanationCard
        items={STAGES.map(({ name, ...tile }) => ({
          ...tile,
          title: t(`deletion.${name}Title`, { days: preview.gracePeriodDays }),
          message: t(`deletion.${name}Message`),
        }))}
      />
    </>
  );
}
