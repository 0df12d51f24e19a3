import { buildAnswerList, parseAnswerList, restrictAnswer } from './answers';

/** Staff can undo these, which opens pre check-in again. */
const UNDOABLE_STATUSES = ['Arrived', 'NoShow'];

/**
 * The progress of one pre check-in.
 *
 * @typedef {object} Draft
 * @property {string} targetPageKey The page that the patient navigated to.
 * @property {string | null} reopenedPageKey An earlier page that was opened with Edit or Change.
 * @property {Record<string, { revision?: string | number, isComplete: boolean }>} pageStates
 *   Keyed by page. `revision` is the one that was completed last.
 * @property {Record<string, { value: string, baseValue: string }>} profileEdits
 *   Changed profile fields that are not saved yet, each with the saved value that it replaces.
 * @property {Record<string, object>} answers What the patient entered, keyed by questionnaire ID.
 * @property {Record<string, number[]>} questionHashes
 *   The questions of each questionnaire when it was completed last.
 * @property {Record<string, 'accepted' | 'declined'>} decisions Keyed by consent form ID.
 * @property {{ svgPath: string, revision: string } | null} signature
 * @property {{ signerName: string, signerRelationship: string }} guardian
 */

/** @type {Draft} */
export const EMPTY_DRAFT = {
  targetPageKey: 'visit',
  reopenedPageKey: null,
  pageStates: {},
  profileEdits: {},
  answers: {},
  questionHashes: {},
  decisions: {},
  signature: null,
  guardian: { signerName: '', signerRelationship: '' },
};

export const createDraft = ({ version, rescheduleCount }) => ({
  ...EMPTY_DRAFT,
  appointmentVersion: version,
  rescheduleCount,
});

const canResumePrecheckin = ({
  status,
  allowedActions,
  precheckinAt,
  isClosed,
}) =>
  allowedActions.includes('precheckin') ||
  (UNDOABLE_STATUSES.includes(status) && !precheckinAt && !isClosed);

/** A cached `appointment` can be older than `draft`, and then says nothing about it. */
export const isDraftObsolete = (draft, appointment) =>
  appointment.version >= draft.appointmentVersion &&
  (appointment.rescheduleCount !== draft.rescheduleCount ||
    !canResumePrecheckin(appointment));

/** A polynomial hash of what the patient sees of a question. It keeps the draft small. */
export const hashQuestion = ({ id, text, type, options }) =>
  Array.from(JSON.stringify([id, text, type, options])).reduce(
    (hash, character) => (hash * 31 + character.codePointAt(0)) % 2 ** 40,
    0,
  );

/** Returns the answers in `draft`, with the carried-over answer where the patient entered none. */
export const resolveAnswers = (questionnaire, draft) => {
  const answers = {
    ...parseAnswerList(questionnaire.previousAnswers),
    ...draft.answers[questionnaire.id],
  };
  return Object.fromEntries(
    questionnaire.questions.map(question => [
      question.id,
      restrictAnswer(question, answers[question.id]),
    ]),
  );
};

/** Returns why a question needs a second look, keyed by its ID. `hashes` has one per question. */
export const getReviewReasons = (questionnaire, hashes, draft) => {
  const { id, questions, previousAnswers } = questionnaire;
  const completedHashes = new Set(draft.questionHashes[id] ?? hashes);
  const carriedAnswers = previousAnswers.filter(
    ({ questionId }) => draft.answers[id]?.[questionId] === undefined,
  );
  const changedQuestions = questions.filter(
    (_, index) => !completedHashes.has(hashes[index]),
  );
  return Object.fromEntries([
    ...carriedAnswers.map(answer => [answer.questionId, 'carriedOver']),
    ...changedQuestions.map(question => [question.id, 'changed']),
  ]);
};

/** @returns {import('../api/schema').PrecheckinRequest} */
export const buildPrecheckinRequest = (appointment, forms, draft) => ({
  expectedVersion: appointment.version,
  questionnaires: forms.questionnaires.map(questionnaire => ({
    questionnaireId: questionnaire.id,
    version: questionnaire.version,
    answers: buildAnswerList(
      questionnaire.questions,
      resolveAnswers(questionnaire, draft),
    ),
  })),
  consents: forms.consentForms.map(form => ({
    formId: form.id,
    formVersion: form.version,
    decision: draft.decisions[form.id],
  })),
  signature: {
    svgPath: draft.signature.svgPath,
    ...(forms.requiresGuardian && draft.guardian),
  },
});
