const REPEATED_VIEW_WINDOW_MS = 10 * 60 * 1000;
const IDENTITY_FIELD_NAMES = [
  'action',
  'actorName',
  'actorRole',
  'resource',
  'resourceId',
];

const isRepeatedView = (laterEvent, event) =>
  event.action === 'viewed' &&
  IDENTITY_FIELD_NAMES.every(name => laterEvent[name] === event[name]) &&
  Date.parse(laterEvent.occurredAt) - Date.parse(event.occurredAt) <=
    REPEATED_VIEW_WINDOW_MS;

/**
 * Each refetch of an open screen is audited as a view. This merges such runs in `events`, which are
 * newest first, and gives each remaining event a `repeatCount`.
 */
export const mergeRepeatedViews = events => {
  const mergedEvents = [];
  events.forEach(event => {
    const laterEvent = mergedEvents.at(-1);
    if (laterEvent && isRepeatedView(laterEvent, event)) {
      laterEvent.repeatCount += 1;
    } else {
      mergedEvents.push({ ...event, repeatCount: 1 });
    }
  });
  return mergedEvents;
};
