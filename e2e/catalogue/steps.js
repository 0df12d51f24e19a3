import { expect } from '@playwright/test';
import { fillFields, getSheet, openTab } from '../support/app';

/**
 * `records` is the result of the user's `createRecords`.
 *
 * @typedef {(page: import('@playwright/test').Page, records: object) => Promise<unknown>} Step
 */

export const RECORD_STATES = ['loading', 'error', 'offline-unloaded'];
export const LIST_STATES = [...RECORD_STATES, 'empty'];

/** Taps the first button whose name equals the string, or matches the pattern, `name`. */
export const tapButton = name => page =>
  page.getByRole('button', { name, exact: true }).first().click();

export const tapTab = name => page => openTab(page, name);

export const typeValues = valuesByLabel => page =>
  fillFields(page, valuesByLabel);

export const openSheet = buttonName => async page => {
  await tapButton(buttonName)(page);
  await expect(getSheet(page).getByRole('heading').first()).toBeInViewport();
};

export const waitForText = text => page =>
  page.getByText(text).filter({ visible: true }).first().waitFor();
