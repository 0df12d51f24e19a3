import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import QuestionnaireEditorScreen from '../../../src/screens/forms/QuestionnaireEditorScreen';
import { pressButton } from '../../support/buttons';
import {
  PAIN_QUESTION,
  QUESTIONS_OF_EVERY_TYPE,
  buildStaffQuestionnaire,
} from '../../support/forms';
import { renderScreen } from '../../support/renderScreen';
import { STAFF_USER } from '../../support/users';
import { setUpTabletWindow } from '../../support/window';

const CONFLICT_ERROR = new ApiError('rejected', {
  status: 409,
  code: 'version_mismatch',
  message: 'Changed.',
});
const SIZE_ERROR = new ApiError('rejected', {
  status: 413,
  code: 'too_large',
  message: 'That is too large.',
});

jest.useFakeTimers();

const renderEditor = async (saveResponse, formFields) => {
  await renderScreen(QuestionnaireEditorScreen, {
    user: STAFF_USER,
    params: { formId: 'form-1' },
    responses: {
      'GET /staff/questionnaires/form-1': buildStaffQuestionnaire(formFields),
      'PUT /staff/questionnaires/form-1': saveResponse,
    },
  });
  await screen.findByLabelText('Title');
};

const openPainQuestion = async () => {
  await renderEditor();
  await fireEvent.press(screen.getByText(PAIN_QUESTION.text));
};

it.each([
  ['A colleague published first', CONFLICT_ERROR],
  ['That is too large.', SIZE_ERROR],
  ["You're offline", new ApiError('offline')],
])(
  'keeps the draft when publishing ends in "%s"',
  async (expectedText, error) => {
    await renderEditor(error);
    await fireEvent.changeText(screen.getByLabelText('Title'), 'My title');

    await pressButton('Publish');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('My title');
  },
);

it('withdraws Retry when the draft is edited after a timeout', async () => {
  await renderEditor(new ApiError('timeout'));
  await fireEvent.changeText(screen.getByLabelText('Title'), 'My title');
  await pressButton('Publish');
  await screen.findByRole('button', { name: 'Retry' });

  await fireEvent.changeText(screen.getByLabelText('Title'), 'My new title');

  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

it.each(QUESTIONS_OF_EVERY_TYPE)('opens a $type question', async ({ text }) => {
  await renderEditor(undefined, { questions: QUESTIONS_OF_EVERY_TYPE });

  await fireEvent.press(await screen.findByText(text));

  expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
});

it.each([
  ['Move', 'Move to another position'],
  ['Delete', 'Delete this from the form?'],
])('opens the sheet of %s', async (buttonName, expectedTitle) => {
  await renderEditor();
  await pressButton(`Move or delete: ${PAIN_QUESTION.text}`);

  await pressButton(buttonName);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('explains why a question cannot move above its source', async () => {
  await renderEditor();
  await pressButton('Move or delete: Where does it hurt?');

  await pressButton('Up');

  expect(screen.getByText(/so it has to stay below it/)).toBeOnTheScreen();
});

it('adds an option below when the return key is pressed', async () => {
  await openPainQuestion();

  await fireEvent(screen.getByLabelText('Option 1'), 'submitEditing');

  expect(screen.getByLabelText('Option 2')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Option 3')).toHaveDisplayValue('Severe');
});

it('names the limit when a pasted list has too many options', async () => {
  await openPainQuestion();

  await fireEvent.changeText(
    screen.getByLabelText('Option 1'),
    'Line\n'.repeat(100),
  );

  expect(
    screen.getByText('That would make 101 options. The limit is 100.'),
  ).toBeOnTheScreen();
});

describe('on a tablet', () => {
  setUpTabletWindow();

  it('opens a question beside the outline', async () => {
    await openPainQuestion();

    expect(screen.getByLabelText('Option 1')).toBeVisible();
    expect(screen.getByLabelText('Title')).toBeVisible();
  });
});
