import { importFile, startNewForm } from '../../support/forms';
import {
  LIST_STATES,
  RECORD_STATES,
  openSheet,
  tapButton,
  tapTab,
  waitForText,
} from '../steps';
import { STAFF } from '../users';

const listOptions = texts => texts.map(valueString => ({ valueString }));

/** Has every question type, and an item that the import skips. */
const FHIR_QUESTIONNAIRE = {
  resourceType: 'Questionnaire',
  status: 'active',
  title: 'New patient intake',
  item: [
    { type: 'display', text: 'Your medical history' },
    { type: 'boolean', text: 'Do you smoke?', required: true },
    { type: 'decimal', text: 'What is your weight in pounds?' },
    { type: 'date', text: 'When was your last physical exam?' },
    {
      type: 'choice',
      text: 'How often have you felt tired in the last two weeks?',
      answerOption: listOptions([
        'Not at all',
        'Several days',
        'More than half the days',
        'Nearly every day',
      ]),
    },
    {
      type: 'choice',
      repeats: true,
      text: 'Which of these have you had?',
      answerOption: listOptions(['Asthma', 'Diabetes', 'High blood pressure']),
    },
    { type: 'text', text: 'Which operations have you had?' },
    { type: 'attachment', text: 'Your vaccination record' },
  ].map((item, index) => ({ linkId: `${index}`, ...item })),
};

const openForms = tapTab('Forms');
const openQuestionnaire = [openForms, tapButton(/^Your health today/)];
const openOutline = [...openQuestionnaire, tapButton('Edit')];
const openConsentForms = [openForms, tapTab('Consent forms')];
const openConsentForm = [
  ...openConsentForms,
  tapButton(/^Consent to treatment/),
];
const importQuestionnaire = [
  openForms,
  page => importFile(page, 'intake.json', JSON.stringify(FHIR_QUESTIONNAIRE)),
  waitForText('Your vaccination record'),
];

export const formScreens = [
  {
    name: 'forms-questionnaires',
    route: 'Forms',
    steps: [openForms],
    states: LIST_STATES,
  },
  {
    name: 'forms-consents',
    route: 'Forms',
    steps: openConsentForms,
    states: ['empty'],
  },
  {
    name: 'forms-new-sheet',
    route: 'Forms',
    steps: [openForms, openSheet('New')],
  },
  {
    name: 'forms-questionnaire',
    route: 'FormDetail',
    steps: openQuestionnaire,
    states: RECORD_STATES,
  },
  { name: 'forms-consent', route: 'FormDetail', steps: openConsentForm },
  {
    name: 'forms-consent-editor',
    route: 'ConsentFormEditor',
    steps: [...openConsentForm, tapButton('Edit')],
  },
  {
    name: 'forms-outline',
    route: 'QuestionnaireEditor/Outline',
    steps: openOutline,
  },
  {
    name: 'forms-outline-new',
    route: 'QuestionnaireEditor/Outline',
    steps: [openForms, page => startNewForm(page, 'Questionnaire')],
  },
  {
    name: 'forms-question-type-sheet',
    route: 'QuestionnaireEditor/Outline',
    steps: [...openOutline, openSheet('Add a question at the end')],
  },
  {
    name: 'forms-move-sheet',
    route: 'QuestionnaireEditor/Outline',
    steps: [...openOutline, tapButton(/^Move or delete/), openSheet('Move')],
  },
  {
    name: 'forms-question',
    route: 'QuestionnaireEditor/Question',
    steps: [...openOutline, tapButton(/Which medicines, and how much/)],
  },
  {
    name: 'forms-import',
    route: 'QuestionnaireImport',
    steps: [openForms, page => startNewForm(page, 'Import from a file')],
  },
  {
    name: 'forms-import-report',
    route: 'QuestionnaireImport',
    steps: importQuestionnaire,
  },
  {
    name: 'forms-preview',
    route: 'FormPreview',
    steps: [
      ...importQuestionnaire,
      tapButton('Continue'),
      tapButton('Preview'),
    ],
  },
].map(screen => ({ user: STAFF, ...screen }));
