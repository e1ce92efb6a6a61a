import { isPast } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Listing } from '@/lib/api/listings';

/** Tells the owner why a listing is not public. Renders nothing for a public one. */
export function ListingStatusNotice({ listing }: { listing: Listing }) {
  const { t } = useTranslation('listings');
  const { status, rejectReason, takenDownAt, expiresAt } = listing;
  if (takenDownAt) return <Notice tone="danger" message={t('status.takenDown')} />;
  switch (status) {
    case 'rejected':
      return (
        <Notice
          tone="danger"
          title={rejectReason && t('status.rejectedTitle')}
          message={rejectReason ?? t('status.rejected')}
        />
      );
    case 'pending':
      return <Notice icon="time" message={t('status.pending')} />;
    case 'closed':
      return (
        <Notice
          tone="neutral"
          message={t(expiresAt && isPast(expiresAt) ? 'status.expired' : 'status.closed')}
        />
      );
    case 'approved':
      return null;
  }
}
