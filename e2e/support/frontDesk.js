// The staff's Today and Requests tabs, and the visit detail.

import { expect } from '@playwright/test';
import { fillDate, getText, openTab, pickValue, pressButton } from './app';
import { createClinic } from './records';

/** A clinic whose local time is between 12:00 and 13:00, so the next hours are all on today's list. */
export const createMiddayClinic = () => {
  // The sign of an Etc zone is the opposite of its UTC offset.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  const sign = hoursBehindUtc < 0 ? '-' : '+';
  return createClinic({
    timezone: `Etc/GMT${sign}${Math.abs(hoursBehindUtc)}`,
  });
};

export const fetchStaffVisit = (clinic, visit) =>
  clinic.staff.api.get(`/staff/appointments/${visit.id}`);

/** Runs `competingAction` after `page` sends its POST to `url`, and before the server gets it. */
export const interleaveAction = (page, url, competingAction) =>
  page.route(
    url,
    async route => {
      await competingAction();
      await route.continue();
    },
    { times: 1 },
  );

/** Signs the clinic's staff in on a new phone, and opens the Requests tab. */
export const openRequests = async (openDevice, clinic, deviceOptions) => {
  const page = await openDevice({ account: clinic.staff, ...deviceOptions });
  await openTab(page, 'Requests');
  return page;
};

export const getRequestCard = (page, patientName) =>
  page.getByRole('group', { name: patientName });

/** The button of a visit in a list. A quick action's name has a colon before the patient's name. */
export const getVisitCard = (page, patientName) =>
  page.getByRole('button', { name: new RegExp(`(?<!: )${patientName}`) });

/** `scope` is a request's card, or a page that shows one request. */
export const confirmFirstTime = async scope => {
  await scope.getByRole('radio').first().click();
  await pressButton(scope, 'Confirm');
};

/** Starts on the Requests tab of a clinic with one Confirmed visit. */
export const markPrecheckinReady = async page => {
  await openTab(page, 'Confirmed');
  await pressButton(page, 'Mark Pre Check-in Ready');
  await expect(getText(page, 'Pre Check-in Ready')).toBeVisible();
};

/** Starts on a screen that sets a visit's time. `wallClockTime` is `HH:mm`. */
export const enterCustomTime = async (page, wallClockTime, calendarDate) => {
  await openTab(page, 'Custom time');
  if (calendarDate) {
    await fillDate(page, 'Date', calendarDate);
  }
  await pressButton(page, 'Time: Choose');
  await pickValue(page, wallClockTime);
};

export const openStaffVisit = async (page, patientName) => {
  await getVisitCard(page, patientName).click();
  await expect(getText(page, 'Visit detail')).toBeVisible();
};
