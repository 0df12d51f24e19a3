import { LOCATION, PROVIDER } from './appointments';

export const MONDAY_HOURS = {
  locationId: LOCATION.id,
  weekday: 0,
  startTime: '09:00',
  endTime: '17:00',
};

export const STAFF_PROVIDER = {
  ...PROVIDER,
  visitMinutes: 30,
  active: true,
  weeklyHours: [MONDAY_HOURS],
};
