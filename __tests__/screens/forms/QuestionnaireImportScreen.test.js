import { fireEvent, screen } from '@testing-library/react-native';
import QuestionnaireImportScreen from '../../../src/screens/forms/QuestionnaireImportScreen';
import { PAIN_QUESTION } from '../../support/forms';
import { renderScreen } from '../../support/renderScreen';
import { STAFF_USER } from '../../support/users';

const IMPORT_PREVIEW = {
  title: 'Pain check',
  questions: [PAIN_QUESTION],
  skippedItems: [
    { linkId: '/total', text: 'Total score', reason: 'It is calculated.' },
  ],
  warnings: [{ linkId: '/pain', text: 'Pain', reason: 'An option is merged.' }],
};

const chooseFile = async pickDocument => {
  const { device, sendRequest } = await renderScreen(
    QuestionnaireImportScreen,
    {
      user: STAFF_USER,
      responses: { 'POST /staff/questionnaires/import': IMPORT_PREVIEW },
    },
  );
  device.platform.documentPicker.pickDocument = pickDocument;
  await fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
  return sendRequest;
};

it.each(['Total score', 'It is calculated.', 'An option is merged.', 'Severe'])(
  'shows "%s" in the report',
  async expectedText => {
    await chooseFile(async () => ({
      name: 'pain.json',
      content: new Blob(['{}']),
    }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('refuses a file over the size limit without uploading it', async () => {
  const content = new Blob([new Uint8Array(1024 * 1024 + 1)]);

  const sendRequest = await chooseFile(async () => ({
    name: 'large.json',
    content,
  }));

  expect(
    await screen.findByText(
      'This file is too large. It is 1.1 MB, and the limit is 1 MB.',
    ),
  ).toBeOnTheScreen();
  expect(sendRequest).not.toHaveBeenCalled();
});

it('reports a file that the device cannot read', async () => {
  await chooseFile(() => Promise.reject(new Error('Read failed')));

  expect(
    await screen.findByText(/That file couldn't be opened/),
  ).toBeOnTheScreen();
});

it('uploads nothing when the picker is cancelled', async () => {
  const sendRequest = await chooseFile(async () => null);

  expect(sendRequest).not.toHaveBeenCalled();
});
