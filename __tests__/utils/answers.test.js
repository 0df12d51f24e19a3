import {
  buildAnswerList,
  findAnswerErrors,
  restrictAnswer,
} from '../../src/utils/answers';
import { buildQuestion } from '../support/questionnaires';

const findError = (fields, answer) =>
  findAnswerErrors([buildQuestion('q', { required: true, ...fields })], {
    q: answer,
  }).q;

describe('findAnswerErrors', () => {
  it.each([
    [{ type: 'yesno' }, 'no'],
    [{ type: 'number' }, '0'],
    [{ type: 'number' }, ' 72,5 '],
    [{ type: 'number', isInteger: true }, '12.0'],
    [{ type: 'date' }, '1956-2-29'],
    [{ required: false }, ''],
    [{ type: 'section' }, ''],
  ])('accepts %j answered with %j', (fields, answer) => {
    expect(findError(fields, answer)).toBeUndefined();
  });

  it.each([
    [{}, '  ', 'Required. Please type an answer.'],
    [{ type: 'multichoice' }, [], 'Required. Please choose from the options.'],
    [{ type: 'number' }, '12 kg', 'without words or units'],
    [{ type: 'number' }, '1,200', 'Enter 1200 or 1.200.'],
    [{ type: 'number', isInteger: true }, '1.5', 'Enter a whole number.'],
    [{ type: 'date', required: false }, '2025-02-30', 'Enter a real date'],
    [{ type: 'date' }, '25-1-1', 'with a 4-digit year'],
  ])('refuses %j answered with %j', (fields, answer, expectedMessage) => {
    expect(findError(fields, answer)).toContain(expectedMessage);
  });

  it('names the length limit', () => {
    expect(findError({}, 'a'.repeat(2001))).toBe(
      'Use at most 2,000 characters.',
    );
  });

  it('does not require a hidden question', () => {
    const conditions = [{ questionId: 'other', operator: 'answered' }];

    expect(findError({ conditions }, '')).toBeUndefined();
  });
});

it('leaves the answer of a hidden question out of the answer list', () => {
  const conditions = [{ questionId: 'any', operator: 'equals', value: 'yes' }];
  const questions = [
    buildQuestion('any', { type: 'yesno' }),
    buildQuestion('which', { conditions }),
  ];

  expect(buildAnswerList(questions, { any: 'no', which: 'Latex' })).toEqual([
    { questionId: 'any', value: 'no' },
  ]);
});

it.each([
  [{ type: 'choice', options: ['Good'] }, 'Fair', ''],
  [{ type: 'multichoice', options: ['A', 'B'] }, ['A', 'C'], ['A']],
  [{ type: 'multichoice', options: ['A', 'B'] }, 'B', ['B']],
  [{ type: 'date' }, 'last year', ''],
  [{ type: 'date' }, '-1-', '-1-'],
  [{ type: 'text' }, ' ', ' '],
])('restricts an answer to %j from %j to %j', (fields, answer, expected) => {
  expect(restrictAnswer(buildQuestion('q', fields), answer)).toEqual(expected);
});
