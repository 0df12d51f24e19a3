// Operates the pre check-in wizard and reads the barcode.

import { expect } from '@playwright/test';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';
import { getButton, pressButton } from './app';

/** Fractions of the pad's width and height. */
const SIGNATURE_POINTS = [
  [0.15, 0.75],
  [0.25, 0.25],
  [0.35, 0.75],
  [0.5, 0.45],
  [0.6, 0.7],
  [0.85, 0.5],
];

export const getBarcode = page =>
  page.getByTestId('checkin-barcode').filter({ visible: true });

export const expectStep = (page, title) =>
  expect(
    page.getByRole('heading', { name: title, exact: true }).first(),
  ).toBeVisible();

export const chooseAnswer = (page, questionText, optionText) =>
  page
    .getByLabel(questionText, { exact: true })
    .getByText(optionText, { exact: true })
    .click();

export const drawSignature = async page => {
  const pad = page.getByTestId('signature-pad');
  await pad.evaluate(element => element.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = await pad.boundingBox();
  const [firstPoint, ...otherPoints] = SIGNATURE_POINTS.map(
    ([xFraction, yFraction]) => [x + xFraction * width, y + yFraction * height],
  );
  await page.mouse.move(...firstPoint);
  await page.mouse.down();
  for (const point of otherPoints) {
    await page.mouse.move(...point, { steps: 3 });
  }
  await page.mouse.up();
};

/** Passes the visit and profile steps without changing anything. */
export const confirmDetails = async page => {
  await pressButton(page, 'Confirm visit');
  await expectStep(page, 'Your details');
  await pressButton(page, 'Continue');
};

/** `decisions` has 'Accept' or 'Decline' for each consent form. */
export const decideConsentForms = async (page, decisions) => {
  for (const [index, decision] of decisions.entries()) {
    await expect(page.getByText(`Form ${index + 1} of`)).toBeVisible();
    await pressButton(page, decision);
  }
};

export const signAndContinue = async page => {
  await drawSignature(page);
  await pressButton(page, 'Continue');
  await expect(getButton(page, 'Submit pre check-in')).toBeVisible();
};

/**
 * Goes from the first step to Review. Pass `answerQuestions`, an async function, when the clinic
 * has a questionnaire, and `decisions` when it has consent forms.
 */
export const fillWizard = async (
  page,
  { answerQuestions, decisions = [] } = {},
) => {
  await confirmDetails(page);
  if (answerQuestions) {
    await expectStep(page, 'Questions');
    await answerQuestions();
    await pressButton(page, 'Continue');
  }
  await decideConsentForms(page, decisions);
  await signAndContinue(page);
};

export const submitWizard = async page => {
  await pressButton(page, 'Submit pre check-in');
  await expect(getBarcode(page)).toBeVisible();
};

/** Goes from the first step to the barcode. `options` are those of fillWizard. */
export const completeWizard = async (page, options) => {
  await fillWizard(page, options);
  await submitWizard(page);
};

/** Returns the text of the QR code in a screenshot of the whole screen. */
export const decodeScreenBarcode = async page => {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return decodeQrCode(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: 'dontInvert',
  })?.data;
};

/** Signs `patient` in on a new phone and starts the next visit's pre check-in from Home. */
export const openWizard = async (openDevice, patient, deviceOptions) => {
  const page = await openDevice({ account: patient, ...deviceOptions });
  await pressButton(page, 'Start pre check-in');
  return page;
};

export const getSubmission = (patient, visit) =>
  patient.api.get(`/appointments/${visit.id}/submission`);
