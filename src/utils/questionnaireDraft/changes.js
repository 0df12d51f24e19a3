// Changes to one question that can affect the conditions of others.

import i18next from '../../i18n';
import { isSection } from '../answers';
import { findConditionOption, findSource, requiresValue } from './conditions';
import {
  formatExcerpt,
  hasOptions,
  listFlaggedOptions,
  listOptions,
  numberQuestions,
} from './questions';

const t = i18next.getFixedT(null, 'forms');

const isConditionPreserved = (condition, source, replacement) => {
  if (condition.questionId !== source.id) {
    return true;
  }
  if (!replacement || isSection(replacement)) {
    return false;
  }
  if (!requiresValue(condition)) {
    return true;
  }
  return hasOptions(replacement)
    ? Boolean(findConditionOption(replacement, condition))
    : replacement.type === source.type;
};

const countCodes = question =>
  question.codes.length +
  listOptions(question).filter(option => option.coding).length;

/**
 * Replaces `question`, or deletes it when `replacement` is null, and removes the conditions that
 * can no longer hold. Returns the new `questions` and `sideEffects`, a sentence for each loss.
 */
export const replaceQuestion = (questions, question, replacement) => {
  const sideEffects = [];

  const newQuestions = questions.flatMap(other => {
    if (other.id === question.id) {
      return replacement ?? [];
    }
    const conditions = other.conditions.filter(condition =>
      isConditionPreserved(condition, question, replacement),
    );
    if (conditions.length === other.conditions.length) {
      return other;
    }
    const effect = conditions.length > 0 ? 'losesCondition' : 'alwaysShown';
    sideEffects.push(
      t(`sideEffects.${effect}`, { text: formatExcerpt(other) }),
    );
    return { ...other, conditions };
  });

  const remainingOptions = replacement ? listOptions(replacement) : [];
  for (const option of listFlaggedOptions(question)) {
    if (!remainingOptions.some(({ id }) => id === option.id)) {
      sideEffects.push(
        t('sideEffects.losesFlag', { text: formatExcerpt(option) }),
      );
    }
  }

  const removedCodeCount =
    countCodes(question) - (replacement ? countCodes(replacement) : 0);
  if (removedCodeCount > 0) {
    sideEffects.push(t('sideEffects.losesCodes', { count: removedCodeCount }));
  }
  return { questions: newQuestions, sideEffects };
};

export const moveQuestion = (questions, question, targetIndex) => {
  const newQuestions = questions.filter(({ id }) => id !== question.id);
  newQuestions.splice(targetIndex, 0, question);
  return newQuestions;
};

/** Returns the index that puts `question` right above the question `number`, or null if there is none. */
export const findIndexAboveNumber = (questions, question, number) => {
  const numbers = numberQuestions(questions);
  const index = questions.findIndex(({ id }) => numbers.get(id) === number);
  if (index === -1) {
    return null;
  }
  return index > questions.indexOf(question) ? index - 1 : index;
};

/** Returns a message about the first question that is above one that it depends on, or null. */
export const findOrderError = questions => {
  const earlierIds = new Set();
  for (const question of questions) {
    const condition = question.conditions.find(
      ({ questionId }) => !earlierIds.has(questionId),
    );
    if (condition) {
      return t('move.orderError', {
        dependent: formatExcerpt(question),
        source: formatExcerpt(findSource(questions, condition)),
      });
    }
    earlierIds.add(question.id);
  }
  return null;
};
