const MAX_PREVIEW_LENGTH = 280;
const MAX_PREVIEW_LINE_COUNT = 6;

/** Whether the Activity Log shows only the start of the message. */
export const isLongMessage = ({ body }) =>
  body.length > MAX_PREVIEW_LENGTH ||
  body.split('\n').length > MAX_PREVIEW_LINE_COUNT;

const groupByDay = (messages, getCalendarDate) => {
  const days = [];
  for (const message of messages) {
    const date = getCalendarDate(message.sentAt);
    if (days.at(-1)?.date !== date) {
      days.push({ date, messages: [] });
    }
    days.at(-1).messages.push(message);
  }
  return days;
};

const buildDayItems = ({ date, messages }) => {
  const isDayUnread = messages.some(message => !message.readAt);
  return [
    { type: 'day', id: date, date },
    ...messages.map((message, index) => ({
      type: 'message',
      id: message.id,
      message,
      isDayUnread,
      isFirst: index === 0,
      isLast: index === messages.length - 1,
    })),
  ];
};

/** Flattens sorted `messages` into list items: each day's heading, then its messages. */
export const buildActivityItems = (messages, getCalendarDate) =>
  groupByDay(messages, getCalendarDate).flatMap(buildDayItems);
