/** @returns {import('../../contracts').PushMessage} */
export const parsePushMessage = ({
  messageId,
  appointmentId,
  kind,
  unreadCount,
}) => ({
  messageId,
  appointmentId: appointmentId ?? null,
  kind,
  unreadCount,
});
