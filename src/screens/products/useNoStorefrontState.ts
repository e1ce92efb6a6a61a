import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '@/components/ui/EmptyState';

/** The empty state that leads a manager without a storefront to post one. */
export function useNoStorefrontState(): EmptyStateProps {
  const { t } = useTranslation('products');
  const navigation = useNavigation();
  return {
    icon: 'storefront',
    title: t('noStorefront.title'),
    message: t('noStorefront.message'),
    action: {
      label: t('noStorefront.action'),
      onPress: () => navigation.navigate('PostEditor', { category: 'kidswear' }),
    },
  };
}
