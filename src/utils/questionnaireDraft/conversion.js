// Conversion between the API's questionnaire and the editor's draft.

import { normalizeDateInput } from '../dateInput';
import { findConditionOption, findSource, requiresValue } from './conditions';
import {
  createOption,
  generateId,
  hasCustomOptions,
  hasText,
  listFlaggedOptions,
} from './questions';

// The text of a published option is unique in its question, so it serves as the option's ID. The
// API's flagged answers and condition values are then valid option IDs as they are.
const parseQuestion = (
  { options, optionCodings, flaggedAnswers, conditions, ...fields },
  warnings,
) => {
  const codings = new Map(Object.entries(optionCodings));
  return {
    ...fields,
    options:
      options.length > 0
        ? options.map(text => ({ id: text, text, coding: codings.get(text) }))
        : [createOption()],
    flaggedOptionIds: flaggedAnswers,
    conditions: conditions.map(condition => ({
      ...condition,
      id: generateId(),
      value: condition.value ?? '',
    })),
    importWarnings: warnings
      .filter(({ linkId }) => linkId === fields.linkId)
      .map(({ reason }) => reason),
    isPristine: false,
  };
};

/** Builds a draft from a QuestionnaireResponse or an ImportPreview, or an empty one. */
export const createDraft = ({
  title = '',
  audience = 'all',
  providerIds = [],
  sourceUrl = null,
  questions = [],
  warnings = [],
} = {}) => ({
  title,
  audience,
  providerIds,
  sourceUrl,
  questions: questions.map(question => parseQuestion(question, warnings)),
});

const serializeConditionValue = (condition, source) => {
  if (!requiresValue(condition)) {
    return null;
  }
  if (hasCustomOptions(source)) {
    return findConditionOption(source, condition)?.text ?? '';
  }
  return source.type === 'date'
    ? normalizeDateInput(condition.value)
    : condition.value;
};

const serializeQuestion = (question, questions) => {
  const { flaggedOptionIds, importWarnings, isPristine, ...fields } = question;
  const options = hasCustomOptions(question)
    ? question.options.filter(hasText)
    : [];

  return {
    ...fields,
    options: options.map(({ text }) => text),
    optionCodings: Object.fromEntries(
      options
        .filter(({ coding }) => coding)
        .map(({ text, coding }) => [text, coding]),
    ),
    flaggedAnswers: listFlaggedOptions(question).map(({ id, text }) =>
      question.type === 'yesno' ? id : text,
    ),
    conditions: question.conditions.map(condition => ({
      questionId: condition.questionId,
      operator: condition.operator,
      value: serializeConditionValue(
        condition,
        findSource(questions, condition),
      ),
    })),
  };
};

/** @returns {import('../../api/schema').Question[]} */
export const serializeQuestions = questions =>
  questions
    .filter(question => !question.isPristine)
    .map(question => serializeQuestion(question, questions));

/**
 * A new audience does not make a new version, so `expectedVersion` cannot protect it. It is sent
 * only when it differs from `initialDraft`, which keeps a colleague's concurrent change.
 *
 * @returns {import('../../api/schema').QuestionnaireRequest}
 */
export const buildRequest = (draft, initialDraft) => {
  const { title, sourceUrl, audience, providerIds } = draft;
  const hasNewAudience =
    audience !== initialDraft.audience ||
    providerIds !== initialDraft.providerIds;
  return {
    title,
    sourceUrl,
    questions: serializeQuestions(draft.questions),
    ...(hasNewAudience && { audience, providerIds }),
  };
};

/** A draft can hold two equal options, which QuestionList cannot tell apart. */
export const buildPreview = ({ title, questions }) => ({
  title,
  questions: serializeQuestions(questions).map(question => ({
    ...question,
    options: Array.from(new Set(question.options)),
  })),
});
