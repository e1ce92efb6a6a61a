import type { IconName } from '@/components/ui/Icon';
import type { Hue } from '@/constants/theme';
import type { Schemas } from '@/lib/api/client';
import type { ScreenProps } from '@/navigation/types';

interface NotificationTarget {
  icon: IconName;
  hue: Hue;
  /** Absent when the notification's text is all there is to see. */
  open?: (navigation: ScreenProps<'Inbox'>['navigation'], targetId: string) => void;
}

const NOTIFICATION_TARGETS: Record<Schemas['NotificationTargetType'], NotificationTarget> = {
  listing: {
    icon: 'document-text',
    hue: 'violet',
    open: (navigation, listingId) => navigation.navigate('ListingDetail', { listingId }),
  },
  news: {
    icon: 'newspaper',
    hue: 'blue',
    open: (navigation, postId) => navigation.navigate('NewsDetail', { postId }),
  },
  comment: { icon: 'chatbubble', hue: 'blue' },
  product: {
    icon: 'shirt',
    hue: 'pink',
    open: (navigation, productId) => navigation.navigate('ProductDetail', { productId }),
  },
  profile: { icon: 'person', hue: 'cyan', open: (navigation) => navigation.navigate('Profile') },
  user: {
    icon: 'person-circle',
    hue: 'indigo',
    open: (navigation) => navigation.popTo('Tabs', { screen: 'Me' }),
  },
  store: {
    icon: 'storefront',
    hue: 'amber',
    open: (navigation) => navigation.navigate('StoreSettings'),
  },
  menuItem: {
    icon: 'restaurant',
    hue: 'amber',
    open: (navigation) => navigation.navigate('MenuManagement'),
  },
  order: {
    icon: 'receipt',
    hue: 'orange',
    open: (navigation, orderId) => navigation.navigate('OrderDetail', { orderId }),
  },
  merchantOrder: {
    icon: 'storefront',
    hue: 'orange',
    open: (navigation, orderId) => navigation.navigate('MerchantConsole', { orderId }),
  },
  riderOrder: {
    icon: 'bicycle',
    hue: 'green',
    open: (navigation) => navigation.navigate('RiderConsole'),
  },
  afterSale: { icon: 'receipt', hue: 'orange' },
  report: { icon: 'shield-checkmark', hue: 'green' },
};

/** A newer server may send a type that this release does not know. */
export function getNotificationTarget({ targetType }: Schemas['Notification']): NotificationTarget {
  return NOTIFICATION_TARGETS[targetType] ?? { icon: 'notifications', hue: 'violet' };
}
