import { describeConditions } from '../../../src/utils/questionnaireDraft/conditions';
import { createDraft } from '../../../src/utils/questionnaireDraft/conversion';
import { numberQuestions } from '../../../src/utils/questionnaireDraft/questions';
import {
  LOCATION_QUESTION,
  PAIN_QUESTION,
  buildCondition,
} from '../../support/forms';

it.each([
  ['yesno', 'equals', 'yes', 'Only if answer 1 is Yes'],
  [
    'multichoice',
    'notEquals',
    'Mild',
    'Only if answer 1 does not include Mild',
  ],
  ['number', 'greaterOrEqual', '0', 'Only if answer 1 is at least 0'],
  ['date', 'lessThan', '2026-3-1', 'Only if answer 1 is before Mar 1, 2026'],
  ['text', 'notAnswered', null, 'Only if answer 1 is left blank'],
])(
  'describes %s %s %s in plain words',
  (type, operator, value, expectedText) => {
    const { questions } = createDraft({
      questions: [
        { ...PAIN_QUESTION, type },
        {
          ...LOCATION_QUESTION,
          conditions: [buildCondition('pain', operator, value)],
        },
      ],
    });

    expect(
      describeConditions(questions[1], questions, numberQuestions(questions)),
    ).toBe(expectedText);
  },
);
