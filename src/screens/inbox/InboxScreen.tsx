import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { showErrorToast } from '@/components/overlay/toast';
import { PagedList } from '@/components/query/PagedList';
import { Button } from '@/components/ui/Button';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Schemas } from '@/lib/api/client';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '@/lib/api/notifications';
import type { ScreenProps } from '@/navigation/types';

import { NotificationCard } from './NotificationCard';
import { getNotificationTarget } from './notificationTargets';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation('inbox');
  const isOnline = useIsOnline();
  const notifications = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationsRead();

  function openNotification(notification: Schemas['Notification']): void {
    // If this fails the entry stays unread, which needs no message.
    if (!notification.read) markRead.mutate({ ids: [notification.id] });
    getNotificationTarget(notification).open?.(navigation, notification.targetId);
  }

  const markAllButton = (
    <Button
      variant="text"
      size="small"
      label={t('markAllRead')}
      disabled={!isOnline}
      onPress={() => markRead.mutate({}, { onError: showErrorToast })}
    />
  );

  return (
    <Screen title={t('title')} headerRight={unreadCount > 0 && markAllButton}>
      <PagedList
        query={notifications}
        keyExtractor={({ id }) => id}
        renderItem={(item) => (
          <NotificationCard notification={item} onPress={() => openNotification(item)} />
        )}
        skeleton={<SkeletonRows imageSize={44} />}
        empty={{ icon: 'notifications', title: t('emptyTitle'), message: t('emptyMessage') }}
      />
    </Screen>
  );
}
