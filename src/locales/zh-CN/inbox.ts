export const inbox = {
  title: '消息',
  unread: '未读',
  markAllRead: '全部已读',
  emptyTitle: '还没有消息',
  emptyMessage: '审核结果、到期提醒和订单进度都会发到这里。',
};
