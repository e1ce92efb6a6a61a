import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/Tag';
import type { Order } from '@/lib/api/orders';

const TONES = { accepted: 'warning', ready: 'success', delivering: 'accent' } as const;

/** The progress of an accepted, open order, in the words of the people who work on it. */
export function StageTag({ order: { status } }: { order: Order }) {
  const { t } = useTranslation('consoles');
  if (status !== 'accepted' && status !== 'ready' && status !== 'delivering') return null;
  return <Tag tone={TONES[status]} label={t(`stages.${status}`)} />;
}
