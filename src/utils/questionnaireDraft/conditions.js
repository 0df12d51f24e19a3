// The "source" of a condition is the earlier question whose answer it tests.

import i18next from '../../i18n';
import { isSection } from '../answers';
import { formatCalendarDate, isValidCalendarDate } from '../calendarDate';
import { normalizeDateInput } from '../dateInput';
import {
  formatExcerpt,
  generateId,
  hasOptions,
  listOptions,
} from './questions';

const PRESENCE_OPERATORS = ['answered', 'notAnswered'];
const EQUALITY_OPERATORS = ['equals', 'notEquals'];
const ORDER_OPERATORS = [
  'greaterThan',
  'greaterOrEqual',
  'lessThan',
  'lessOrEqual',
];

const t = i18next.getFixedT(null, 'forms');

export const requiresValue = ({ operator }) =>
  !PRESENCE_OPERATORS.includes(operator);

export const listOperators = ({ type }) => [
  ...EQUALITY_OPERATORS,
  ...(type === 'number' || type === 'date' ? ORDER_OPERATORS : []),
  ...PRESENCE_OPERATORS,
];

export const createCondition = source => ({
  id: generateId(),
  questionId: source.id,
  operator: source.type === 'text' ? 'answered' : 'equals',
  value: source.type === 'yesno' ? 'yes' : '',
});

export const changeOperator = (condition, operator) => ({
  ...condition,
  operator,
  value: requiresValue({ operator }) ? condition.value : '',
});

export const findSource = (questions, condition) =>
  questions.find(({ id }) => id === condition.questionId);

export const findConditionOption = (source, condition) =>
  listOptions(source).find(({ id }) => id === condition.value);

export const listPossibleSources = (questions, question) =>
  questions
    .slice(0, questions.indexOf(question))
    .filter(other => !isSection(other));

/** Returns the questions that have a condition on `source`, or only on its option `optionId`. */
export const listDependents = (questions, source, optionId) =>
  questions.filter(({ conditions }) =>
    conditions.some(
      condition =>
        condition.questionId === source.id &&
        (!optionId || condition.value === optionId),
    ),
  );

export const formatOperator = (operator, source) =>
  t(`conditions.operators.${operator}`, { context: source.type });

const formatValue = (condition, source) => {
  if (hasOptions(source)) {
    const option = findConditionOption(source, condition);
    return option ? formatExcerpt(option) : '';
  }
  const date = normalizeDateInput(condition.value);
  return source.type === 'date' && isValidCalendarDate(date)
    ? formatCalendarDate(date)
    : condition.value.trim();
};

/** Returns a sentence such as "Only if answer 2 is Yes". `numbers` is from numberQuestions. */
export const describeConditions = (question, questions, numbers) => {
  const clauses = question.conditions.map(condition => {
    const source = findSource(questions, condition);
    return t('conditions.clause', {
      number: numbers.get(source.id),
      operator: formatOperator(condition.operator, source),
      value: requiresValue(condition)
        ? formatValue(condition, source) || '…'
        : '',
    }).trim();
  });
  return clauses.length === 0
    ? ''
    : t('conditions.summary', {
        clauses: clauses.join(
          t(`conditions.separators.${question.conditionMode}`),
        ),
      });
};
