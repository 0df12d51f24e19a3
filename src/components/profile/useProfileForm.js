import { useForm } from 'react-hook-form';
import { pickChangedValues } from '../../utils/formChanges';
import { formatPhoneNumber } from '../../utils/phoneNumber';

const FIELD_NAMES = [
  'firstName',
  'middleName',
  'lastName',
  'phone',
  'email',
  'addressLine',
  'city',
  'postcode',
  'insurancePayer',
  'memberId',
  'groupNumber',
];

const buildFormValues = (profile, fieldNames) => {
  const values = Object.fromEntries(
    fieldNames.map(name => [name, profile?.[name] ?? '']),
  );
  return { ...values, phone: formatPhoneNumber(values.phone) };
};

/** Shows `profile` in every field of `form`, including the edited ones. */
export const resetProfileForm = (form, profile) =>
  form.reset(buildFormValues(profile, Object.keys(form.getValues())), {
    keepDirtyValues: false,
    keepErrors: false,
    keepFieldsRef: true,
  });

/**
 * Returns the edited `values`, with the names, which the API requires. It leaves omitted fields
 * unchanged, which keeps an edit that someone else made meanwhile.
 */
export const pickProfileChanges = (form, values) => ({
  firstName: values.firstName,
  lastName: values.lastName,
  ...pickChangedValues(values, form.formState.defaultValues),
});

/**
 * The form of ProfileFields. It is empty without a `profile`, and a refetched `profile` changes
 * only the fields that the user has not edited. `isStaffEntry` adds the field `dob`.
 */
const useProfileForm = (profile, { isStaffEntry = false } = {}) =>
  useForm({
    values: buildFormValues(
      profile,
      isStaffEntry ? [...FIELD_NAMES, 'dob'] : FIELD_NAMES,
    ),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });

export default useProfileForm;
