import { getField, getSheet, getText, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import {
  addQuestion,
  checkOptions,
  chooseInSheet,
  getFirstQuestionnaire,
  getRow,
  openEditor,
  openForms,
  pressQuestionAction,
  publishForm,
  selectOption,
  startNewForm,
} from './support/forms';
import { chooseAnswer, completeWizard, openWizard } from './support/precheckin';
import { bookVisit, createQuestionnaire } from './support/records';

const TITLE = 'Your health today';
const PAIN_QUESTION = {
  id: 'pain',
  type: 'choice',
  text: 'How is your pain?',
  options: ['Mild', 'Severe'],
  flaggedAnswers: ['Severe'],
};
const LOCATION_QUESTION = {
  id: 'location',
  type: 'text',
  text: 'Where does it hurt?',
  conditions: [{ questionId: 'pain', value: 'Severe' }],
};

const editQuestionnaire = async (
  openDevice,
  clinic,
  { questions = [PAIN_QUESTION, LOCATION_QUESTION], ...deviceOptions } = {},
) => {
  await createQuestionnaire(clinic, questions, { title: TITLE });
  const page = await openForms(openDevice, clinic, deviceOptions);
  await openEditor(page, TITLE);
  return page;
};

test('a patient gets a questionnaire that staff built with a condition and a flag', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const visit = await bookVisit(clinic, patient);
  const page = await openForms(openDevice, clinic);
  await startNewForm(page, 'Questionnaire');
  await getField(page, 'Title').fill(TITLE);
  await addQuestion(page, 'Text', LOCATION_QUESTION.text);
  await pressButton(page, 'Done');
  await addQuestion(page, 'Choice', PAIN_QUESTION.text);
  await getField(page, 'Option 1').fill('Mild\nSevere');
  await checkOptions(page, 'Answers that raise a flag', ['Severe']);
  await pressButton(page, 'Done');
  await pressQuestionAction(page, PAIN_QUESTION.text, 'Up');
  await getRow(page, LOCATION_QUESTION.text).click();
  await pressButton(page, 'Add condition');
  await selectOption(page, 'Answer', 'Severe');
  await pressButton(page, 'Done');
  await publishForm(page);

  const patientPage = await openWizard(openDevice, patient);
  await completeWizard(patientPage, {
    answerQuestions: async () => {
      await expect(getText(patientPage, 'Mild')).toBeVisible();
      await expect(getField(patientPage, LOCATION_QUESTION.text)).toBeHidden();
      await chooseAnswer(patientPage, PAIN_QUESTION.text, 'Severe');
      await getField(patientPage, LOCATION_QUESTION.text).fill('Left knee');
    },
  });

  expect(
    await clinic.staff.api.get(`/staff/appointments/${visit.id}`),
  ).toMatchObject({ hasFlaggedAnswer: true });
});

test('the preview of a draft follows its conditions', async ({
  openDevice,
  clinic,
}) => {
  const page = await editQuestionnaire(openDevice, clinic);
  await getRow(page, LOCATION_QUESTION.text).click();
  await selectOption(page, 'Answer', 'Mild');
  await pressButton(page, 'Done');

  await pressButton(page, 'Preview');
  await page.getByRole('radio', { name: 'Mild' }).click();

  await expect(getField(page, LOCATION_QUESTION.text)).toBeVisible();
});

test('an option renamed on a tablet keeps its flag and its condition', async ({
  openDevice,
  clinic,
}) => {
  const page = await editQuestionnaire(openDevice, clinic, {
    viewport: { width: 1024, height: 768 },
  });
  await getRow(page, PAIN_QUESTION.text).click();

  await getField(page, 'Option 2').fill('Very bad');
  await publishForm(page, 2);

  expect((await getFirstQuestionnaire(clinic)).questions).toMatchObject([
    { flaggedAnswers: ['Very bad'] },
    { conditions: [{ value: 'Very bad' }] },
  ]);
});

test('deleting a question names its dependent and removes the condition', async ({
  openDevice,
  clinic,
}) => {
  const page = await editQuestionnaire(openDevice, clinic);
  await getRow(page, PAIN_QUESTION.text).click();

  await pressButton(page, 'Delete');
  await expect(getSheet(page)).toContainText(
    '"Where does it hurt?" depends on it',
  );
  await pressButton(page, 'Delete it');
  await publishForm(page, 2);

  expect((await getFirstQuestionnaire(clinic)).questions).toMatchObject([
    { id: 'location', conditions: [] },
  ]);
});

test('a server error shows on its question at the end of 200', async ({
  openDevice,
  clinic,
}) => {
  const otherQuestions = Array.from({ length: 199 }, (_, index) => ({
    type: 'yesno',
    text: `Symptom ${index + 1}`,
  }));
  const page = await editQuestionnaire(openDevice, clinic, {
    questions: [PAIN_QUESTION, ...otherQuestions],
  });
  await getRow(page, PAIN_QUESTION.text).click();
  await getField(page, 'Option 1').fill('severe');
  await pressButton(page, 'Done');
  await pressQuestionAction(page, PAIN_QUESTION.text, 'Move');
  await chooseInSheet(page, 'To the end');
  await getField(page, 'Title').fill('Symptoms');

  await pressButton(page, 'Publish');

  const row = getRow(page, PAIN_QUESTION.text);
  await expect(row).toContainText('Two options are the same.');
  await expect(row).toBeInViewport();
});

test('a questionnaire is limited to a chosen provider', async ({
  openDevice,
  clinic,
}) => {
  const page = await editQuestionnaire(openDevice, clinic);

  await selectOption(page, 'Send it for', 'Chosen providers');
  await checkOptions(page, 'Providers', [clinic.provider.displayName]);
  await pressButton(page, 'Publish');

  await expect(getText(page, 'Saved. It is still version 1.')).toBeVisible();
  expect(await getFirstQuestionnaire(clinic)).toMatchObject({
    audience: 'providers',
    providerIds: [clinic.provider.id],
  });
});

test('leaving an edited questionnaire asks before discarding', async ({
  openDevice,
  clinic,
}) => {
  const page = await editQuestionnaire(openDevice, clinic);
  await addQuestion(page, 'Date', 'When did it start?');
  await pressButton(page, 'Back');

  await pressButton(page, 'Back');
  await chooseInSheet(page, 'Keep editing');

  await expect(getRow(page, 'When did it start?')).toBeVisible();
});
