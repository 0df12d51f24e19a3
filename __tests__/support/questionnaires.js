/** An optional text question whose text is its `id`, unless `fields` say otherwise. */
export const buildQuestion = (id, fields) => ({
  id,
  text: id,
  type: 'text',
  options: [],
  required: false,
  conditions: [],
  conditionMode: 'all',
  isInteger: false,
  ...fields,
});

export const buildQuestionnaire = (questions, fields) => ({
  id: 'questionnaire-1',
  version: 1,
  title: 'Your health today',
  questions,
  previousAnswers: [],
  ...fields,
});

export const buildConsentForm = (title, fields) => ({
  id: title,
  version: 1,
  title,
  body: `The text of ${title}.`,
  ...fields,
});
