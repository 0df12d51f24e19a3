import i18next from '../../i18n';
import { isSection } from '../answers';
import { formatExcerpt, hasCustomOptions, hasText } from './questions';

const QUESTION_PATH_PATTERN = /^questions\.(\d+)(?:\.(\w+))?(?:\.(\d+))?/;

/** The editor's field for each field of the API's Question. The others show on `text`. */
const EDITOR_FIELD_NAMES = {
  options: 'options',
  optionCodings: 'options',
  flaggedAnswers: 'options',
  conditions: 'conditions',
};

const t = i18next.getFixedT(null, 'forms');

/** Returns a message for each empty part of `request`, keyed by dotted path like the server's `fields`. */
export const findMissingFields = request => {
  const fields = {};
  if (!request.title.trim()) {
    fields.title = t('common:field.required');
  }
  if (request.audience === 'providers' && request.providerIds.length === 0) {
    fields.providerIds = t('errors.noProviders');
  }
  if (request.questions.every(isSection)) {
    fields.questions = t('errors.noQuestions');
  }
  request.questions.forEach((question, index) => {
    if (!hasText(question)) {
      fields[`questions.${index}.text`] = t('errors.noText');
    }
    if (hasCustomOptions(question) && question.options.length === 0) {
      fields[`questions.${index}.options`] = t('errors.noOptions');
    }
    if (question.conditions.some(({ value }) => value?.trim() === '')) {
      fields[`questions.${index}.conditions`] = t('errors.noConditionValue');
    }
  });
  return fields;
};

/**
 * Splits the `fields` of an invalid `request` into `formErrors`, keyed by field name, and
 * `questionErrors`, keyed by question ID and then by field name.
 */
export const groupFieldErrors = (fields, request) => {
  const formErrors = {};
  const questionErrors = {};

  for (const [path, message] of Object.entries(fields)) {
    const match = QUESTION_PATH_PATTERN.exec(path);
    if (!match) {
      formErrors[path.split('.')[0]] = message;
      continue;
    }
    const [, questionIndex, apiFieldName, itemIndex] = match;
    const { id, options } = request.questions[questionIndex];
    const optionText = apiFieldName === 'options' && options[itemIndex];
    questionErrors[id] ??= {};
    questionErrors[id][EDITOR_FIELD_NAMES[apiFieldName] ?? 'text'] ??=
      optionText
        ? t('errors.inOption', {
            text: formatExcerpt({ text: optionText }),
            message,
          })
        : message;
  }
  return { formErrors, questionErrors };
};
