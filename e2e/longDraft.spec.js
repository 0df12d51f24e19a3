import {
  expectDeviceState,
  fillFields,
  getField,
  pressButton,
  restartApp,
} from './support/app';
import { expect, test } from './support/fixtures';
import { confirmDetails, openWizard } from './support/precheckin';
import { bookVisit, createQuestionnaire } from './support/records';

const LONG_ANSWERS = Object.fromEntries(
  [1, 2, 3, 4, 5].map(number => [
    `Symptom ${number}`,
    'Knee pain '.repeat(200),
  ]),
);

test('a long draft and its last edit survive a restart', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const questionTexts = [...Object.keys(LONG_ANSWERS), 'Medicines'];
  await createQuestionnaire(
    clinic,
    questionTexts.map(text => ({ text, type: 'text' })),
  );
  await bookVisit(clinic, patient);
  const page = await openWizard(openDevice, patient);
  await confirmDetails(page);
  await fillFields(page, { ...LONG_ANSWERS, Medicines: 'Metformin' });
  await expectDeviceState(page, 'cacheItems').toHaveProperty(
    'precheckinDraftsChanges',
  );

  await restartApp(page);
  await pressButton(page, 'Start pre check-in');

  await expect(getField(page, 'Symptom 1')).toHaveValue(
    LONG_ANSWERS['Symptom 1'],
  );
  await expect(getField(page, 'Medicines')).toHaveValue('Metformin');
});
