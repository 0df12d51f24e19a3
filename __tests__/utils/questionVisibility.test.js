import fixture from '../../server/tests/fixtures/question_visibility.json';
import { listVisibleQuestions } from '../../src/utils/questionVisibility';

const isTargetVisible = ({ type, answer, operator, value }) => {
  const source = { id: 'source', type, conditions: [] };
  const target = {
    id: 'target',
    type: 'text',
    conditions: [{ questionId: 'source', operator, value }],
  };
  return listVisibleQuestions([source, target], { source: answer }).includes(
    target,
  );
};

it.each(fixture.conditions)(
  '$type $answer $operator $value is $expected',
  ({ expected, ...condition }) => {
    expect(isTargetVisible(condition)).toBe(expected);
  },
);

it.each(fixture.questionnaires)(
  '$name',
  ({ questions, answers, expectedVisibleIds }) => {
    const visibleQuestions = listVisibleQuestions(questions, answers);

    expect(visibleQuestions.map(({ id }) => id)).toEqual(expectedVisibleIds);
  },
);

it('compares a date that was typed without leading zeros', () => {
  const condition = { type: 'date', operator: 'equals', value: '2027-01-05' };

  expect(isTargetVisible({ ...condition, answer: '2027-1-5' })).toBe(true);
});
