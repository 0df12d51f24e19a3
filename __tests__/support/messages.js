/** An unread message from staff, about no visit. */
export const buildMessage = (fields = {}) => ({
  id: 'message-1',
  recipientId: 'patient-1',
  appointmentId: null,
  kind: 'general',
  title: 'Before your visit',
  body: 'Please bring your insurance card.',
  sentAt: '2025-03-04T15:00:00Z',
  readAt: null,
  ...fields,
});

export const buildInbox = (items, fields = {}) => ({
  items,
  nextCursor: null,
  unreadCount: items.filter(message => !message.readAt).length,
  ...fields,
});
