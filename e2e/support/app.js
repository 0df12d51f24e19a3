// Operates the app and its simulated phone. Screens under the current one stay in the DOM, so the
// locators here match visible elements only.

import { expect } from '@playwright/test';

export const getText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const getField = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const getSheet = page => page.getByRole('dialog');

export const pressButton = (page, name) => getButton(page, name).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const fillFields = async (page, valuesByLabel) => {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
};

export const fillDate = (page, label, calendarDate) => {
  const [year, month, day] = calendarDate.split('-');
  return fillFields(page, {
    [`${label}: Month`]: month,
    [`${label}: Day`]: day,
    [`${label}: Year`]: year,
  });
};

/** Chooses `value` in the open date or time picker. */
export const pickValue = async (page, value) => {
  await getField(page, 'Picked value').fill(value);
  await pressButton(page, 'Done');
};

export const submitSignIn = async (page, { username, password }) => {
  await fillFields(page, { Username: username, Password: password });
  await pressButton(page, 'Sign in');
};

export const signIn = async (page, account) => {
  await submitSignIn(page, account);
  await expect(getField(page, 'Password')).toBeHidden();
};

export const getDeviceState = (page, key) =>
  page.evaluate(stateKey => window.device.store.getState()[stateKey], key);

export const setDeviceState = (page, changes) =>
  page.evaluate(state => window.device.store.setState(state), changes);

/** An auto-retrying assertion on one key of the simulated phone's state. */
export const expectDeviceState = (page, key) =>
  expect.poll(() => getDeviceState(page, key));

export const restartApp = page => page.reload();
