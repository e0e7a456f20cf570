/** Wording of the inbox and notifications. */
export const inbox = {
  channelName: 'Trip updates',
  unread: 'Unread',
  unreadCount: '{{count}} unread',
  received: 'Received {{time}}',
  allRead: 'All read',
  markRead: 'Mark as read: {{title}}',
  markAllRead: 'Mark all read',
  emptyTitle: 'No messages',
  emptyText: 'Answers from stations and flight updates arrive here.',
};
