// The wizard shows the first incomplete page up to the draft's target page. A page stops being
// complete when its `revision` changes, so after a change at the clinic only those pages show again.

/**
 * @typedef {object} WizardPage
 * @property {string} key
 * @property {string} step One of STEPS.
 * @property {string | number} revision Identifies the content that the page shows.
 * @property {string[]} fieldNames The keys that the server uses for this page's errors.
 * @property {object} [form] The questionnaire or consent form.
 */

export const STEPS = [
  'visit',
  'profile',
  'questionnaire',
  'consent',
  'signature',
  'review',
];

const buildPage = (step, { revision = 1, fieldNames = [] } = {}) => ({
  key: step,
  step,
  revision,
  fieldNames,
});

const buildFormPage = (step, form, fieldNames) => ({
  key: form.id,
  step,
  revision: form.version,
  fieldNames,
  form,
});

/** A signature covers exactly these versions and decisions. */
const getSignatureRevision = (forms, decisions) =>
  JSON.stringify(
    [...forms.questionnaires, ...forms.consentForms].map(form => [
      form.id,
      form.version,
      decisions[form.id],
    ]),
  );

/** @returns {WizardPage[]} */
export const listWizardPages = (appointment, forms, draft) => [
  buildPage('visit', {
    revision: [
      appointment.scheduledAt,
      appointment.providerId,
      appointment.locationId,
    ].join(),
  }),
  buildPage('profile'),
  ...forms.questionnaires.map(form =>
    buildFormPage(
      'questionnaire',
      form,
      form.questions.map(question => question.id),
    ),
  ),
  ...forms.consentForms.map(form => buildFormPage('consent', form, [form.id])),
  buildPage('signature', {
    revision: getSignatureRevision(forms, draft.decisions),
    fieldNames: ['signature', 'signerName', 'signerRelationship'],
  }),
  buildPage('review'),
];

/** Returns the steps between `page` and the page before it, for which the visit has no form. */
export const listSkippedSteps = (pages, page) => {
  const previousStep = pages[pages.indexOf(page) - 1]?.step;
  return STEPS.slice(STEPS.indexOf(previousStep) + 1, STEPS.indexOf(page.step));
};

export const isPageComplete = (page, { pageStates }) =>
  pageStates[page.key]?.revision === page.revision &&
  pageStates[page.key].isComplete;

/** Review is never complete, so there is a result also when the target's form was retired. */
export const findCurrentPage = (pages, draft) =>
  pages.find(
    page =>
      page.key === draft.targetPageKey ||
      page.key === draft.reopenedPageKey ||
      !isPageComplete(page, draft),
  );

/**
 * Whether the current `page` changed, or was added, after the patient passed or signed it, or since
 * the wizard opened with `initialPages`.
 */
export const isPageUpdated = (
  page,
  { pageStates, signature, targetPageKey },
  initialPages,
) => {
  const previousRevision = (
    page.step === 'signature' ? signature : pageStates[page.key]
  )?.revision;
  if (previousRevision !== undefined) {
    return previousRevision !== page.revision;
  }
  const initialPage = initialPages.find(({ key }) => key === page.key);
  return (
    Boolean(page.form) &&
    (page.key !== targetPageKey || page.revision !== initialPage?.revision)
  );
};

/** Returns the `pageStates` of `draft` in which each of `pageKeys` has to be completed again. */
export const markPagesIncomplete = ({ pageStates }, pageKeys) => ({
  ...pageStates,
  ...Object.fromEntries(
    pageKeys.map(key => [key, { ...pageStates[key], isComplete: false }]),
  ),
});

/** Groups the server's field errors by page key. A page without an error has no entry. */
export const groupErrorsByPage = (pages, fieldErrors) => {
  const errorsByPage = {};
  for (const { key, fieldNames } of pages) {
    const entries = Object.entries(fieldErrors).filter(([name]) =>
      fieldNames.includes(name),
    );
    if (entries.length > 0) {
      errorsByPage[key] = Object.fromEntries(entries);
    }
  }
  return errorsByPage;
};
