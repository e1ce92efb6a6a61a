import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { CATEGORIES, type ListingCategory } from '@/constants/categories';
import type { Listing } from '@/lib/api/listings';
import { useSession } from '@/state/session';

const SERVICE_CATEGORIES: ListingCategory[] = ['service', 'cooperation', 'processing'];

function getReminderKind(category: ListingCategory) {
  const { isJob, isProperty } = CATEGORIES[category];
  if (isJob) return 'job';
  if (isProperty) return 'property';
  return SERVICE_CATEGORIES.includes(category) ? 'service' : 'goods';
}

/** Warns the visitor about the fraud that is usual in the listing's category. */
export function TradeReminder({ listing }: { listing: Listing }) {
  const { t } = useTranslation('listings');
  const isOwner = useSession((session) => session.user?.id === listing.ownerId);
  if (isOwner) return null;
  const kind = getReminderKind(listing.category);
  return <Notice icon="shield-checkmark" message={t(`detail.reminder.${kind}`)} />;
}
