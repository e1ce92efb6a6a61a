import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useHasRole } from '@/state/session';

import { NewOrderTag, PendingReviewTag, ProductCount } from './workspaceStatus';

/** One entry per role of the account; nothing for a plain resident. */
export function WorkspaceSection() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const isProductManager = useHasRole('productManager');
  const isMerchant = useHasRole('merchant');
  const isRider = useHasRole('rider');
  const isModerator = useHasRole('moderator');

  return (
    <ListSection title={t('me.workspace')}>
      {isProductManager && (
        <ListRow
          icon="shirt-outline"
          title={t('me.productManagement')}
          trailing={<ProductCount />}
          onPress={() => navigation.navigate('ProductManagement')}
        />
      )}
      {isMerchant && (
        <ListRow
          icon="storefront-outline"
          title={t('me.merchantConsole')}
          trailing={<NewOrderTag />}
          onPress={() => navigation.navigate('MerchantConsole')}
        />
      )}
      {isRider && (
        <ListRow
          icon="bicycle-outline"
          title={t('me.riderConsole')}
          onPress={() => navigation.navigate('RiderConsole')}
        />
      )}
      {isModerator && (
        <ListRow
          icon="shield-checkmark-outline"
          title={t('me.moderation')}
          trailing={<PendingReviewTag />}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
      {isModerator && (
        <ListRow
          icon="file-tray-full-outline"
          title={t('me.orderCases')}
          onPress={() => navigation.navigate('OrderCases')}
        />
      )}
    </ListSection>
  );
}
