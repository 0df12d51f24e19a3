export const FORM_ICONS = {
  questionnaire: 'clipboard-list-outline',
  consent: 'file-sign',
  import: 'file-import-outline',
};
