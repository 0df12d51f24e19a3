import i18next from '../../i18n';

const AUTOFILL_HINTS = {
  firstName: 'given-name',
  middleName: 'additional-name',
  lastName: 'family-name',
  phone: 'tel',
  email: 'email',
  addressLine: 'street-address',
  city: 'postal-address-locality',
  postcode: 'postal-code',
};

/**
 * Returns the FormTextField props of the profile field `name`. Autofill is off with
 * `isStaffEntry`, because it would offer the staff member's own details.
 */
export const getFieldProps = (name, { form, isStaffEntry }) => ({
  form,
  name,
  label: i18next.t(`profile:fields.${name}`),
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: isStaffEntry ? 'off' : (AUTOFILL_HINTS[name] ?? 'off'),
});
