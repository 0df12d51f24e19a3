import { screen, userEvent } from '@testing-library/react-native';
import AnswerInput from '../../../src/components/questions/AnswerInput';
import {
  pressButton,
  renderWizardAfterDetails,
} from '../../support/precheckin';
import {
  buildQuestion,
  buildQuestionnaire,
} from '../../support/questionnaires';

// The real component, in a spy that records its renders.
jest.mock('../../../src/components/questions/AnswerInput', () =>
  jest.fn(
    jest.requireActual('../../../src/components/questions/AnswerInput').default,
  ),
);

const renderQuestions = (questions, fields) =>
  renderWizardAfterDetails({
    questionnaires: [buildQuestionnaire(questions, fields)],
  });

const pressOption = name =>
  userEvent.press(screen.getByRole('radio', { name }));

it('renders only the question that is typed in, on a form of 200', async () => {
  await renderQuestions(
    Array.from({ length: 200 }, (_, index) => buildQuestion(`q${index + 1}`)),
  );
  const input = await screen.findByLabelText('q200');
  AnswerInput.mockClear();

  await userEvent.type(input, 'abc');

  const renderedIds = AnswerInput.mock.calls.map(
    ([props]) => props.question.id,
  );
  expect(renderedIds).toEqual(['q200', 'q200', 'q200']);
});

it('removes the error when the question is answered', async () => {
  await renderQuestions([
    buildQuestion('q', { type: 'yesno', required: true }),
  ]);
  await pressButton('Continue');
  const error = screen.getByText('Required. Please choose Yes or No.');

  await pressOption('No');

  expect(error).not.toBeOnTheScreen();
});

it('clears an optional choice that is pressed again', async () => {
  await renderQuestions([buildQuestion('q', { type: 'yesno' })]);

  await pressOption('Yes');
  await pressOption('Yes');

  expect(screen.getByRole('radio', { name: 'Yes' })).not.toBeChecked();
});

it('takes a choice among many options from a sheet', async () => {
  const options = Array.from({ length: 13 }, (_, index) => `Option ${index}`);
  await renderQuestions([buildQuestion('State', { type: 'choice', options })]);

  await pressButton('State: Choose');
  await pressOption('Option 12');

  expect(screen.getByLabelText('State: Option 12')).toBeOnTheScreen();
});

describe('a carried-over answer', () => {
  const MARK = 'From last time. Still right?';

  beforeEach(() =>
    renderQuestions([buildQuestion('Allergies')], {
      previousAnswers: [{ questionId: 'Allergies', value: 'Latex' }],
    }),
  );

  it('is prefilled and marked for review', () => {
    expect(screen.getByLabelText('Allergies')).toHaveDisplayValue('Latex');
    expect(screen.getByText(MARK)).toBeOnTheScreen();
  });

  it('can be erased, which removes the mark', async () => {
    await userEvent.clear(screen.getByLabelText('Allergies'));

    expect(screen.getByLabelText('Allergies')).toHaveDisplayValue('');
    expect(screen.queryByText(MARK)).toBeNull();
  });
});

it('calls the clinic from the urgent-care note', async () => {
  const { device } = await renderQuestions([buildQuestion('q')]);

  await pressButton('Call the clinic');

  expect(device.store.getState().openedLinks).toEqual(['tel:2025550100']);
});
