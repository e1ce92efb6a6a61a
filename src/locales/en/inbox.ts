export const inbox = {
  title: 'Inbox',
  unread: 'Unread',
  markAllRead: 'Mark all read',
  emptyTitle: 'No messages yet',
  emptyMessage: 'Review results, expiry reminders and order updates arrive here.',
};
