export const EDITOR_ROUTES = {
  questionnaire: 'QuestionnaireEditor',
  consent: 'ConsentFormEditor',
  import: 'QuestionnaireImport',
};
