import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import type { Schemas } from '@/lib/api/client';

import { Tag } from './Tag';

const STATUS_TONES: Record<Schemas['ContentStatus'], Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  closed: 'neutral',
};

type ContentStatusTagProps = { status: Schemas['ContentStatus']; isTakenDown?: boolean };

/** The moderation state of a listing, product, news post or comment. */
export function ContentStatusTag({ status, isTakenDown = false }: ContentStatusTagProps) {
  const { t } = useTranslation('common');
  if (isTakenDown) return <Tag tone="danger" label={t('contentStatus.takenDown')} />;
  return <Tag tone={STATUS_TONES[status]} label={t(`contentStatus.${status}`)} />;
}
