import { screen, userEvent } from '@testing-library/react-native';
import AnswerInput from '../../../src/components/questions/AnswerInput';
import { pressButton } from '../../support/buttons';
import { QUESTIONS_OF_EVERY_TYPE } from '../../support/forms';
import {
  renderWizardAfterDetails,
  signAndContinue,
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

const listRenderedIds = () =>
  AnswerInput.mock.calls.map(([props]) => props.question.id);

it('renders only the question that is typed in, on a form of 200', async () => {
  await renderQuestions(
    Array.from({ length: 200 }, (_, index) => buildQuestion(`q${index + 1}`)),
  );
  const input = await screen.findByLabelText('q200');
  AnswerInput.mockClear();

  await userEvent.type(input, 'abc');

  expect(listRenderedIds()).toEqual(['q200', 'q200', 'q200']);
});

it('does not render a question of another type while one is typed in', async () => {
  await renderQuestions([...QUESTIONS_OF_EVERY_TYPE, buildQuestion('Notes')]);
  await userEvent.press(screen.getByRole('checkbox', { name: 'Fever' }));
  AnswerInput.mockClear();

  await userEvent.type(screen.getByLabelText('Notes'), 'a');

  expect(listRenderedIds()).toEqual(['Notes']);
});

it('does not return to Review with a required answer erased', async () => {
  await renderQuestions([buildQuestion('Allergies', { required: true })]);
  await userEvent.paste(screen.getByLabelText('Allergies'), 'Latex');
  await pressButton('Continue');
  await signAndContinue();
  await pressButton('Edit: Your health today');

  await userEvent.clear(screen.getByLabelText('Allergies'));
  await pressButton('Continue');

  expect(
    screen.getByText('Required. Please type an answer.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Submit pre check-in')).toBeNull();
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
