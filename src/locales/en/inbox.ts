export const inbox = {
  title: 'Inbox',
  unread: 'Unread',
  markAllRead: 'Read all',
  emptyTitle: 'No messages yet',
  emptyMessage: 'Review results, expiring posts and order updates arrive here.',
};
