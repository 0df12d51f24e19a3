import i18next from '../../i18n';

const AUTOFILL_PROPS = {
  firstName: { autoComplete: 'given-name' },
  middleName: { autoComplete: 'additional-name' },
  lastName: { autoComplete: 'family-name' },
  phone: { autoComplete: 'tel' },
  email: { autoComplete: 'email' },
  addressLine: { autoComplete: 'street-address' },
  // React Native maps 'address-line2' to Android's locality hint. iOS reads `textContentType`.
  city: { autoComplete: 'address-line2', textContentType: 'addressCity' },
  postcode: { autoComplete: 'postal-code' },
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
  autoComplete: 'off',
  ...(!isStaffEntry && AUTOFILL_PROPS[name]),
});
