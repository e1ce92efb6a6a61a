import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

import type { ReviewState } from '../newsRules';

type ReviewNoticeProps = ReviewState & { onRevise?: () => void };

/** Tells an author why others cannot see a post or comment. Renders nothing for public content. */
export function ReviewNotice({ status, takenDown, rejectReason, onRevise }: ReviewNoticeProps) {
  const { t } = useTranslation('news');
  if (takenDown) return <Notice tone="danger" message={t('review.takenDown')} />;
  if (status === 'rejected')
    return (
      <Notice
        tone="danger"
        message={rejectReason ?? t('review.rejected')}
        action={onRevise && { label: t('review.revise'), onPress: onRevise }}
      />
    );
  if (status === 'pending') return <Notice icon="time" message={t('review.pending')} />;
  return null;
}
