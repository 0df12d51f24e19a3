// In the app, `answers` maps a question ID to the text as typed, or to an array of options for a
// multiple choice question. The API uses a list of Answer objects instead.

import i18next from '../i18n';
import { formatCalendarDate, isValidCalendarDate } from './calendarDate';
import { normalizeDateInput } from './dateInput';
import { hasAmbiguousComma, parseNumberInput } from './numberInput';
import { listAnswerValues, listVisibleQuestions } from './questionVisibility';

const MAX_ANSWER_LENGTH = 2000;
const YES_NO_VALUES = ['yes', 'no'];
const DATE_INPUT_PATTERN = /^\d*-\d*-\d*$/;

const t = i18next.getFixedT(null, 'precheckin');

export const isSection = question => question.type === 'section';

/** Returns the values that `question` offers, or null when its answer is typed. */
export const listSelectableValues = ({ type, options }) => {
  if (type === 'yesno') {
    return YES_NO_VALUES;
  }
  return type === 'choice' || type === 'multichoice' ? options : null;
};

/** Returns the part of `answer` that `question` can show. A new version may have other options. */
export const restrictAnswer = (question, answer = []) => {
  const selectableValues = listSelectableValues(question);
  const values = [answer]
    .flat()
    .filter(value => !selectableValues || selectableValues.includes(value))
    .filter(
      value => question.type !== 'date' || DATE_INPUT_PATTERN.test(value),
    );
  return question.type === 'multichoice' ? values : (values[0] ?? '');
};

/** @param {import('../api/schema').Answer[]} answerList */
export const parseAnswerList = answerList =>
  Object.fromEntries(
    answerList.map(({ questionId, value, values }) => [
      questionId,
      values ?? value,
    ]),
  );

/** Returns the API's list of the `answers` whose questions are visible and answered. */
export const buildAnswerList = (questions, answers) =>
  listVisibleQuestions(questions, answers)
    .filter(({ id }) => listAnswerValues(answers[id]).length > 0)
    .map(({ id: questionId, type }) => {
      const answer = answers[questionId];
      if (type === 'multichoice') {
        return { questionId, values: answer };
      }
      const value = type === 'date' ? normalizeDateInput(answer) : answer;
      return { questionId, value };
    });

const findNumberError = (text, isInteger) => {
  if (hasAmbiguousComma(text)) {
    return t('answerErrors.ambiguousComma', {
      integer: text.replace(',', ''),
      fraction: text.replace(',', '.'),
    });
  }
  const number = parseNumberInput(text);
  if (number === null) {
    return t('answerErrors.number');
  }
  return isInteger && !Number.isInteger(number)
    ? t('answerErrors.integer')
    : null;
};

const findAnswerError = ({ type, required, isInteger }, answer) => {
  const text = listAnswerValues(answer)[0]?.trim();
  if (!text) {
    return required ? t(`answerErrors.required.${type}`) : null;
  }
  if (Array.from(text).length > MAX_ANSWER_LENGTH) {
    return t('common:field.tooLong', { limit: MAX_ANSWER_LENGTH });
  }
  if (type === 'date' && !isValidCalendarDate(normalizeDateInput(text))) {
    return t('common:field.invalidDate');
  }
  return type === 'number' ? findNumberError(text, isInteger) : null;
};

/** Returns a message for each visible question that is unanswered or malformed, keyed by its ID. */
export const findAnswerErrors = (questions, answers) =>
  Object.fromEntries(
    listVisibleQuestions(questions, answers)
      .filter(question => !isSection(question))
      .map(question => [
        question.id,
        findAnswerError(question, answers[question.id]),
      ])
      .filter(([, message]) => message),
  );

export const formatAnswerValue = ({ type }, value) => {
  if (type === 'yesno') {
    return t(`questions.${value}`);
  }
  return type === 'date' ? formatCalendarDate(value) : value.trim();
};

/** Returns the text of every value in `answer`, or '' when it has none. */
export const formatAnswer = (question, answer) =>
  listAnswerValues(answer)
    .map(value => formatAnswerValue(question, value))
    .join('; ');

/** @param {import('../api/schema').SubmittedQuestionnaire} questionnaire */
export const listFlaggedAnswers = questionnaire => {
  const answers = parseAnswerList(questionnaire.answers);
  return questionnaire.questions
    .filter(({ id }) => questionnaire.flaggedQuestionIds.includes(id))
    .map(question => ({
      questionText: question.text,
      answerText: formatAnswer(question, answers[question.id]),
    }));
};
