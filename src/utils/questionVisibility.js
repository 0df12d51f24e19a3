// The server has the same function. Both pass server/tests/fixtures/question_visibility.json.

import { isValidCalendarDate } from './calendarDate';
import { normalizeDateInput } from './dateInput';
import { parseNumberInput } from './numberInput';

const COMPARISONS = {
  equals: (operands, expected) => operands.includes(expected),
  notEquals: (operands, expected) => !operands.includes(expected),
  greaterThan: ([operand], expected) => operand > expected,
  greaterOrEqual: ([operand], expected) => operand >= expected,
  lessThan: ([operand], expected) => operand < expected,
  lessOrEqual: ([operand], expected) => operand <= expected,
};

/** Returns the non-blank values of `answer`, which is a string or an array of strings. */
export const listAnswerValues = (answer = []) =>
  [answer].flat().filter(value => value.trim() !== '');

/** Returns `value` in a form that compares correctly, or null when it does not parse. */
const parseOperand = (questionType, value) => {
  if (questionType === 'number') {
    return parseNumberInput(value);
  }
  if (questionType === 'date') {
    const date = normalizeDateInput(value);
    return isValidCalendarDate(date) ? date : null;
  }
  return value.trim().toLowerCase();
};

/** `source` is undefined when the question that the condition tests is hidden or unanswered. */
const evaluateCondition = ({ operator, value }, source) => {
  if (!source) {
    return operator === 'notAnswered';
  }
  if (!(operator in COMPARISONS)) {
    return operator === 'answered';
  }
  const expected = parseOperand(source.type, value ?? '');
  const operands = source.values.map(text => parseOperand(source.type, text));
  return (
    ![expected, ...operands].includes(null) &&
    COMPARISONS[operator](operands, expected)
  );
};

/** Returns the `questions` that `answers`, keyed by question ID, make visible. */
export const listVisibleQuestions = (questions, answers) => {
  const visibleQuestions = [];
  const sourcesById = new Map();

  for (const question of questions) {
    const results = question.conditions.map(condition =>
      evaluateCondition(condition, sourcesById.get(condition.questionId)),
    );
    const isVisible =
      results.every(Boolean) ||
      (question.conditionMode === 'any' && results.some(Boolean));
    if (isVisible) {
      visibleQuestions.push(question);
      const values = listAnswerValues(answers[question.id]);
      if (values.length > 0) {
        sourcesById.set(question.id, { type: question.type, values });
      }
    }
  }
  return visibleQuestions;
};
