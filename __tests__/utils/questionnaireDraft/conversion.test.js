import {
  buildRequest,
  createDraft,
  serializeQuestions,
} from '../../../src/utils/questionnaireDraft/conversion';
import {
  createOption,
  createQuestion,
  duplicateQuestion,
} from '../../../src/utils/questionnaireDraft/questions';
import {
  LOCATION_QUESTION,
  PAIN_QUESTION,
  SEVERE_CODING,
  buildStaffQuestionnaire,
} from '../../support/forms';

const buildDraft = () => createDraft(buildStaffQuestionnaire());

it('sends unedited questions back unchanged', () => {
  expect(serializeQuestions(buildDraft().questions)).toEqual([
    PAIN_QUESTION,
    LOCATION_QUESTION,
  ]);
});

it('moves the flag, the FHIR code and the condition to a renamed option', () => {
  const { questions } = buildDraft();
  questions[0].options[1].text = 'Very bad';

  expect(serializeQuestions(questions)).toMatchObject([
    {
      flaggedAnswers: ['Very bad'],
      optionCodings: { 'Very bad': SEVERE_CODING },
    },
    { conditions: [{ value: 'Very bad' }] },
  ]);
});

it('omits blank options', () => {
  const { questions } = buildDraft();
  questions[0].options.push(createOption('  '));

  expect(serializeQuestions(questions)[0].options).toEqual(['Mild', 'Severe']);
});

it('omits a question that was added and never edited', () => {
  expect(serializeQuestions([createQuestion('text')])).toEqual([]);
});

it('sends a duplicate without the linkId of its original', () => {
  const copy = duplicateQuestion(buildDraft().questions[0]);

  expect(serializeQuestions([copy])[0].linkId).toBeNull();
});

it('omits an unchanged audience', () => {
  const draft = buildDraft();

  expect(
    buildRequest({ ...draft, title: 'Renamed' }, draft),
  ).not.toHaveProperty('audience');
});
