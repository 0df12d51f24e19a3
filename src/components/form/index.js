export { default as DiscardChangesGuard } from './DiscardChangesGuard';
export { default as FormDateField } from './FormDateField';
export { default as FormErrorNotice } from './FormErrorNotice';
export { default as FormSection } from './FormSection';
export { default as FormTextField } from './FormTextField';
export { default as useFormSubmit } from './useFormSubmit';
export { default as useRequiredField } from './useRequiredField';
