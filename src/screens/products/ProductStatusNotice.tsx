import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Product } from '@/lib/api/products';

/** Tells the owner why a product is not public. Renders nothing for a public one. */
export function ProductStatusNotice({ product }: { product: Product }) {
  const { t } = useTranslation('products');
  if (product.takenDownAt) return <Notice tone="danger" message={t('status.takenDown')} />;
  switch (product.status) {
    case 'rejected':
      return <Notice tone="danger" message={product.rejectReason ?? t('status.rejected')} />;
    case 'pending':
      return <Notice icon="time" message={t('status.pending')} />;
    case 'closed':
      return <Notice tone="neutral" message={t('status.closed')} />;
    case 'approved':
      return product.entry.isPublic ? null : (
        <Notice icon="eye-off" message={t('status.entryHidden')} />
      );
  }
}
