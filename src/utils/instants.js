export const MINUTE_MS = 60000;

export const hasPassed = (instant, now) => Date.parse(instant) <= now;

export const countMinutesSince = (instant, now) =>
  Math.max(0, Math.floor((now - Date.parse(instant)) / MINUTE_MS));
