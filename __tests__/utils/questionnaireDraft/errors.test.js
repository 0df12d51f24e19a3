import {
  findMissingFields,
  groupFieldErrors,
} from '../../../src/utils/questionnaireDraft/errors';
import {
  LOCATION_QUESTION,
  PAIN_QUESTION,
  buildCondition,
} from '../../support/forms';

const REQUEST = {
  title: 'Pain check',
  questions: [PAIN_QUESTION, LOCATION_QUESTION],
};
const INCOMPLETE_QUESTION = {
  ...LOCATION_QUESTION,
  conditions: [buildCondition('pain', 'equals', '')],
};

it.each([
  ['title', { title: '  ' }],
  ['providerIds', { audience: 'providers', providerIds: [] }],
  ['questions', { questions: [{ ...PAIN_QUESTION, type: 'section' }] }],
  ['questions.0.text', { questions: [{ ...PAIN_QUESTION, text: ' ' }] }],
  ['questions.0.options', { questions: [{ ...PAIN_QUESTION, options: [] }] }],
  [
    'questions.1.conditions',
    { questions: [PAIN_QUESTION, INCOMPLETE_QUESTION] },
  ],
])('reports an empty %s', (expectedPath, changes) => {
  expect(Object.keys(findMissingFields({ ...REQUEST, ...changes }))).toEqual([
    expectedPath,
  ]);
});

it('keys a question error by the ID of the question that was sent', () => {
  const fields = { 'questions.1.conditions.0.value': 'Too long.' };

  expect(groupFieldErrors(fields, REQUEST).questionErrors).toEqual({
    location: { conditions: 'Too long.' },
  });
});

it('names the option in its error', () => {
  const fields = { 'questions.0.options.1': 'Too long.' };

  expect(groupFieldErrors(fields, REQUEST).questionErrors.pain.options).toBe(
    '"Severe": Too long.',
  );
});
