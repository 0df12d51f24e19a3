// A draft question differs from the API's Question in that each option is `{ id, text, coding }`.
// `flaggedOptionIds` and a condition's `value` hold option IDs, so they follow a renamed option.

import i18next from '../../i18n';
import { formatAnswerValue, isSection, listSelectableValues } from '../answers';
import { generateRandomHex } from '../random';

export const MAX_QUESTION_COUNT = 200;
const MAX_EXCERPT_LENGTH = 60;

const t = i18next.getFixedT(null, 'forms');

export const generateId = () => generateRandomHex(16);

export const createOption = (text = '') => ({ id: generateId(), text });

export const hasText = ({ text }) => text.trim() !== '';

export const hasCustomOptions = ({ type }) =>
  type === 'choice' || type === 'multichoice';

export const hasOptions = question =>
  question.type === 'yesno' || hasCustomOptions(question);

/** Returns the options that apply to the type of `question`. Those of yes/no have the IDs 'yes' and 'no'. */
export const listOptions = question => {
  if (question.type === 'yesno') {
    return listSelectableValues(question).map(value => ({
      id: value,
      text: formatAnswerValue(question, value),
    }));
  }
  return hasCustomOptions(question) ? question.options : [];
};

export const listFlaggedOptions = question =>
  listOptions(question)
    .filter(hasText)
    .filter(option => question.flaggedOptionIds.includes(option.id));

/** `isPristine` holds until the first edit. A pristine question is never published. */
export const createQuestion = type => ({
  id: generateId(),
  type,
  text: '',
  options: [createOption()],
  flaggedOptionIds: [],
  conditions: [],
  conditionMode: 'all',
  required: false,
  carryOver: false,
  isInteger: false,
  linkId: null,
  codes: [],
  importWarnings: [],
  isPristine: true,
});

/** The copy asks something else, so it gets neither the FHIR `linkId` nor the item `codes`. */
export const duplicateQuestion = question => ({
  ...question,
  id: generateId(),
  linkId: null,
  codes: [],
  importWarnings: [],
});

/** Typed options stay in the draft, so they return when the type is changed back. */
export const changeQuestionType = (question, type) => {
  const keepsYesNoOptions =
    question.type === 'yesno' &&
    hasCustomOptions({ type }) &&
    !question.options.some(hasText);
  const options = keepsYesNoOptions ? listOptions(question) : question.options;
  return { ...question, type, options };
};

/** Returns a Map from question ID to its number, from 1. Section headings have no number. */
export const numberQuestions = questions =>
  new Map(
    questions
      .filter(question => !isSection(question))
      .map((question, index) => [question.id, index + 1]),
  );

/** Returns the start of the text of a question or an option, for use inside a sentence. */
export const formatExcerpt = ({ text }) => {
  const characters = Array.from(text.trim().replace(/\s+/g, ' '));
  return characters.length > MAX_EXCERPT_LENGTH
    ? `${characters.slice(0, MAX_EXCERPT_LENGTH).join('').trimEnd()}…`
    : characters.join('') || t('outline.untitled');
};
