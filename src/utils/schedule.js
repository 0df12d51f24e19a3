// A schedule is `{ locationId, providerId }`, where '' stands for no choice.

import { addCalendarDays } from './calendarDate';

export const listProvidersAtLocation = (organisation, locationId) =>
  organisation.providers.filter(provider =>
    provider.locationIds.includes(locationId),
  );

/** Lists the active locations where at least one provider has hours. */
export const listBookableLocations = organisation =>
  organisation.locations.filter(
    ({ id, active }) =>
      active && listProvidersAtLocation(organisation, id).length > 0,
  );

const resolveId = (records, chosenId) => {
  if (records.length === 1) {
    return records[0].id;
  }
  return records.some(record => record.id === chosenId) ? chosenId : '';
};

/** Clears each ID of `schedule` that cannot be booked, and fills in a sole location or provider. */
export const resolveSchedule = (organisation, schedule) => {
  const locations = listBookableLocations(organisation);
  const locationId = resolveId(locations, schedule?.locationId);
  const providers = listProvidersAtLocation(organisation, locationId);
  return { locationId, providerId: resolveId(providers, schedule?.providerId) };
};

export const isBookable = (organisation, schedule) => {
  const { locationId, providerId } = resolveSchedule(organisation, schedule);
  return (
    locationId === schedule.locationId && providerId === schedule.providerId
  );
};

/**
 * Groups ascending `slots` into `{ date, slots }` by the clinic's calendar date. Zone conversion
 * is slow on Hermes, so it runs for each day and not for each slot.
 */
export const groupSlotsByDate = (slots, clinicTime) => {
  const days = [];
  let dayEnd = -Infinity;
  for (const slot of slots) {
    if (Date.parse(slot) >= dayEnd) {
      const date = clinicTime.getCalendarDate(slot);
      const nextDate = addCalendarDays(date, 1);
      dayEnd = Date.parse(clinicTime.convertToInstant(nextDate, '00:00'));
      days.push({ date, slots: [] });
    }
    days.at(-1).slots.push(slot);
  }
  return days;
};
