// The staff's Forms tab, its editors and the FHIR import.

import { expect } from '@playwright/test';
import {
  getButton,
  getField,
  getSheet,
  getText,
  openTab,
  pressButton,
} from './app';

/** Signs the clinic's staff in on a new device, and opens the Forms tab. */
export const openForms = async (openDevice, clinic, deviceOptions) => {
  const page = await openDevice({ account: clinic.staff, ...deviceOptions });
  await openTab(page, 'Forms');
  return page;
};

/** The button of a form, a question or a sheet's choice that has `text` as one of its lines. */
export const getRow = (page, text) =>
  page
    .getByRole('button')
    .filter({ has: page.getByText(text, { exact: true }) });

export const chooseInSheet = async (page, text) => {
  const choice = getText(getSheet(page), text);
  await choice.click();
  await expect(choice).toBeHidden();
};

/** A picker's name is its label followed by its value. */
const openPicker = (page, label) =>
  page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();

export const selectOption = async (page, label, optionText) => {
  await openPicker(page, label);
  await chooseInSheet(page, optionText);
};

export const checkOptions = async (page, label, optionTexts) => {
  await openPicker(page, label);
  for (const optionText of optionTexts) {
    await getText(getSheet(page), optionText).click();
  }
  await chooseInSheet(page, 'Done');
};

export const startNewForm = async (page, choiceText) => {
  await pressButton(page, 'New');
  await chooseInSheet(page, choiceText);
};

export const openEditor = async (page, formTitle) => {
  await getRow(page, formTitle).click();
  await pressButton(page, 'Edit');
  await expect(getButton(page, 'Publish')).toBeVisible();
};

/** Leaves the new question open. */
export const addQuestion = async (page, typeLabel, text) => {
  await pressButton(page, 'Add question');
  await chooseInSheet(page, typeLabel);
  await getField(page, 'Question').fill(text);
};

export const pressQuestionAction = async (page, questionText, actionName) => {
  await pressButton(page, `Move or delete: ${questionText}`);
  await pressButton(page, actionName);
};

export const publishForm = async (page, version = 1) => {
  await pressButton(page, 'Publish');
  await expect(getText(page, `Version ${version} is published.`)).toBeVisible();
};

/** Starts on the Forms tab. `content` is a string or a Buffer. */
export const importFile = async (page, name, content) => {
  await startNewForm(page, 'Import from a file');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
};

export const getFirstQuestionnaire = async ({ staff }) => {
  const { items } = await staff.api.get('/staff/questionnaires');
  return staff.api.get(`/staff/questionnaires/${items[0].id}`);
};
