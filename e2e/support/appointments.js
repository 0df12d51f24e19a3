// The patient's Appointments tab and request form.

import { openTab, pressButton } from './app';

/** Signs `patient` in on a new phone, and opens the Appointments tab. */
export const openAppointments = async (openDevice, patient, deviceOptions) => {
  const page = await openDevice({ account: patient, ...deviceOptions });
  await openTab(page, 'Appointments');
  return page;
};

export const getVisitRow = (page, statusLabel) =>
  page.getByRole('button', { name: new RegExp(`, ${statusLabel}$`) });

/** Presses the down-arrow of the row at `index`. */
export const expandVisitRow = (page, index = 0) =>
  page
    .getByRole('button', { name: /^Show actions/ })
    .nth(index)
    .click();

export const pressVisitAction = async (page, label) => {
  await expandVisitRow(page);
  await pressButton(page, label);
};

/** Selects a day of the slot picker. Days after index 0 are never today, so they have every slot. */
export const selectPickerDay = (page, index) =>
  page
    .getByRole('tablist', { name: 'Day' })
    .getByRole('tab')
    .nth(index)
    .click();

export const getSlotButton = (page, time) =>
  page.getByRole('checkbox', { name: time, exact: true });
