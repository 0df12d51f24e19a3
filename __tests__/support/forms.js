export const buildStaffQuestion = fields => ({
  type: 'text',
  options: [],
  required: false,
  carryOver: false,
  flaggedAnswers: [],
  conditions: [],
  conditionMode: 'all',
  isInteger: false,
  linkId: null,
  codes: [],
  optionCodings: {},
  ...fields,
});

export const buildCondition = (questionId, operator, value = null) => ({
  questionId,
  operator,
  value,
});

export const SEVERE_CODING = {
  system: 'https://example.org',
  code: 'severe',
  display: 'Severe',
};

export const PAIN_QUESTION = buildStaffQuestion({
  id: 'pain',
  type: 'choice',
  text: 'How is your pain?',
  options: ['Mild', 'Severe'],
  flaggedAnswers: ['Severe'],
  linkId: '/pain',
  optionCodings: { Severe: SEVERE_CODING },
});

export const LOCATION_QUESTION = buildStaffQuestion({
  id: 'location',
  text: 'Where does it hurt?',
  conditions: [buildCondition('pain', 'equals', 'Severe')],
});

export const buildStaffQuestionnaire = fields => ({
  id: 'form-1',
  title: 'Pain check',
  version: 1,
  active: true,
  audience: 'all',
  providerIds: [],
  sourceUrl: null,
  updatedAt: '2027-01-08T15:00:00Z',
  questionCount: 2,
  questions: [PAIN_QUESTION, LOCATION_QUESTION],
  ...fields,
});

/** Each is named after its type. */
export const QUESTIONS_OF_EVERY_TYPE = [
  { type: 'text' },
  { type: 'yesno', conditions: [buildCondition('text', 'notAnswered')] },
  { type: 'choice', options: ['Good', 'Poor'], flaggedAnswers: ['Poor'] },
  { type: 'multichoice', options: ['Cough', 'Fever'] },
  { type: 'number' },
  { type: 'date' },
  { type: 'section' },
].map(fields =>
  buildStaffQuestion({
    id: fields.type,
    text: `A ${fields.type} question`,
    ...fields,
  }),
);

export const STAFF_CONSENT_FORM = {
  id: 'consent-1',
  title: 'Research contact',
  body: 'What you agree to\nWe may contact you.',
  version: 1,
  active: true,
  updatedAt: '2027-01-08T15:00:00Z',
};
