import {
  findIndexAboveNumber,
  findOrderError,
  moveQuestion,
  replaceQuestion,
} from '../../../src/utils/questionnaireDraft/changes';
import {
  createDraft,
  serializeQuestions,
} from '../../../src/utils/questionnaireDraft/conversion';
import { changeQuestionType } from '../../../src/utils/questionnaireDraft/questions';
import {
  LOCATION_QUESTION,
  PAIN_QUESTION,
  buildCondition,
  buildStaffQuestion,
} from '../../support/forms';

const parseQuestions = (questions = [PAIN_QUESTION, LOCATION_QUESTION]) =>
  createDraft({ questions }).questions;

const removeOption = text => {
  const questions = parseQuestions();
  const options = questions[0].options.filter(option => option.text !== text);
  return replaceQuestion(questions, questions[0], { ...questions[0], options });
};

it('reports the condition, flag and code of a removed option', () => {
  expect(removeOption('Severe').sideEffects).toEqual([
    '"Where does it hurt?" depends on it, and will always be shown instead.',
    '"Severe" will no longer raise a flag.',
    '1 FHIR code will be left out of future exports.',
  ]);
});

it('removes the condition on a removed option', () => {
  expect(removeOption('Severe').questions[1].conditions).toEqual([]);
});

it('reports nothing for an option that nothing uses', () => {
  expect(removeOption('Mild').sideEffects).toEqual([]);
});

it.each([
  ['choice', 'multichoice', 'equals', 'Severe', ['Severe']],
  ['yesno', 'choice', 'equals', 'yes', ['Yes']],
  ['choice', 'text', 'answered', null, [null]],
  ['choice', 'text', 'equals', 'Severe', []],
  ['choice', 'yesno', 'equals', 'Severe', []],
  ['number', 'date', 'greaterThan', '5', []],
  ['text', 'section', 'answered', null, []],
])(
  'changing %s to %s turns the condition %s %s into the values %j',
  (type, newType, operator, value, expectedValues) => {
    const questions = parseQuestions([
      type === 'choice'
        ? PAIN_QUESTION
        : buildStaffQuestion({ id: 'pain', text: 'Pain', type }),
      {
        ...LOCATION_QUESTION,
        conditions: [buildCondition('pain', operator, value)],
      },
    ]);
    const replacement = changeQuestionType(questions[0], newType);

    const result = replaceQuestion(questions, questions[0], replacement);

    const { conditions } = serializeQuestions(result.questions)[1];
    expect(conditions.map(condition => condition.value)).toEqual(
      expectedValues,
    );
  },
);

it('names both questions when a source moves below its dependent', () => {
  const questions = parseQuestions();

  expect(findOrderError(moveQuestion(questions, questions[0], 1))).toBe(
    '"Where does it hurt?" depends on the answer to "How is your pain?", so it has to stay below it.',
  );
});

it.each([
  [3, 1, 1],
  [0, 3, 2],
  [2, 2, 2],
  [1, 4, null],
  [1, null, null],
])(
  'resolves a move from index %s to above number %s as index %s',
  (index, number, expectedIndex) => {
    const questions = ['section', 'text', 'date', 'number'].map(type => ({
      id: type,
      type,
    }));

    expect(findIndexAboveNumber(questions, questions[index], number)).toBe(
      expectedIndex,
    );
  },
);
