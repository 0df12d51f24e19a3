// The staff's Clinic tab and the screens under it.

import { openTab, pickValue } from './app';

/** Signs the clinic's staff in on a new phone, and opens the Clinic tab. */
export const openClinic = async (openDevice, clinic) => {
  const page = await openDevice({ account: clinic.staff });
  await openTab(page, 'Clinic');
  return page;
};

/** A card or row whose text starts with `title`. */
export const getListItem = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) });

/** Starts on any staff tab. */
export const openLocationEditor = async (page, location) => {
  await openTab(page, 'Clinic');
  await getListItem(page, 'Locations').click();
  await getListItem(page, location.name).click();
};

export const openProvider = async (openDevice, clinic) => {
  const page = await openClinic(openDevice, clinic);
  await getListItem(page, 'Providers').click();
  await getListItem(page, clinic.provider.displayName).click();
  return page;
};

/** Sets the last time field that has `label`. */
export const pickTime = async (page, label, wallClockTime) => {
  await page
    .getByRole('button', { name: `${label}:` })
    .last()
    .click();
  await pickValue(page, wallClockTime);
};

export const updateLocation = ({ staff, location }, fields) =>
  staff.api.put(`/staff/locations/${location.id}`, { ...location, ...fields });
