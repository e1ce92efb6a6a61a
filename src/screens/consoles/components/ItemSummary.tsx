import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { Order } from '@/lib/api/orders';

export function ItemSummary({ items }: { items: Order['items'] }) {
  const { t } = useTranslation('consoles');
  return (
    <Text variant="secondary" color="textMuted">
      {items.map(({ name, qty }) => `${name}\u00A0×${qty}`).join(t('order.itemSeparator'))}
    </Text>
  );
}
