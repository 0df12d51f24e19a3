// The staff's Today and Requests tabs, and the visit detail.

import { expect } from '@playwright/test';
import { getText, openTab, pressButton } from './app';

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

export const openStaffVisit = async (page, patientName) => {
  await getVisitCard(page, patientName).click();
  await expect(getText(page, 'Visit detail')).toBeVisible();
};
