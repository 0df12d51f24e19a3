import { getField, getText, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import {
  getFirstQuestionnaire,
  getRow,
  importFile,
  openForms,
  publishForm,
} from './support/forms';

const POOR_SLEEP_CODING = {
  system: 'https://example.org/sleep',
  code: 'poor',
  display: 'Poorly',
};

const SLEEP_QUESTIONNAIRE = JSON.stringify(
  {
    resourceType: 'Questionnaire',
    title: 'Sleep check',
    item: [
      {
        linkId: 'quality',
        type: 'choice',
        text: 'How do you sleep?',
        answerOption: [
          { valueString: 'Well' },
          { valueCoding: POOR_SLEEP_CODING },
        ],
      },
      { linkId: 'bedtime', type: 'time', text: 'Usual bedtime' },
      { linkId: 'diary', type: 'attachment', text: 'Sleep diary' },
    ],
  },
  null,
  2,
);

test('an import lists each skipped and changed item with its reason', async ({
  openDevice,
  clinic,
}) => {
  const page = await openForms(openDevice, clinic);

  await importFile(page, 'sleep.json', SLEEP_QUESTIONNAIRE);

  await expect(
    page.getByRole('group', { name: 'It asks for a file' }),
  ).toContainText('Sleep diary');
  await expect(
    page.getByRole('group', { name: 'It asks for a time of day' }),
  ).toContainText('Usual bedtime');
});

test('an adjusted import is published with its FHIR codes', async ({
  openDevice,
  clinic,
}) => {
  const page = await openForms(openDevice, clinic);
  await importFile(page, 'sleep.json', SLEEP_QUESTIONNAIRE);
  await pressButton(page, 'Continue');

  await getRow(page, 'How do you sleep?').click();
  await getField(page, 'Option 2').fill('Badly');
  await pressButton(page, 'Done');
  await publishForm(page);

  await expect(getRow(page, 'Sleep check')).toContainText('2 questions');
  expect((await getFirstQuestionnaire(clinic)).questions[0]).toMatchObject({
    linkId: 'quality',
    optionCodings: { Badly: POOR_SLEEP_CODING },
  });
});

test('a file with a byte-order mark and CRLF line ends imports', async ({
  openDevice,
  clinic,
}) => {
  const page = await openForms(openDevice, clinic);
  const content = `\uFEFF${SLEEP_QUESTIONNAIRE.replaceAll('\n', '\r\n')}`;

  await importFile(page, 'sleep.json', content);

  await expect(getText(page, '2 questions')).toBeVisible();
});

test('a file that is not a questionnaire gets a message with the cause', async ({
  openDevice,
  clinic,
}) => {
  const page = await openForms(openDevice, clinic);

  await importFile(page, 'patient.json', '{"resourceType": "Patient"}');

  await expect(page.getByRole('alert')).toContainText(
    'This file is not a FHIR Questionnaire',
  );
});
