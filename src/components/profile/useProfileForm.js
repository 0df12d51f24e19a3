import { useForm } from 'react-hook-form';
import i18next from '../../i18n';
import { formatCalendarDate } from '../../utils/calendarDate';
import { normalizeBirthDate } from '../../utils/dateInput';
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
const STAFF_FIELD_NAMES = [...FIELD_NAMES, 'dob'];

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

const describeValue = (name, value) => ({
  label: i18next.t(
    name === 'middleName'
      ? 'profile:middleNameLabel'
      : `profile:fields.${name}`,
  ),
  text: name === 'dob' ? formatCalendarDate(value) : value,
});

/**
 * The API requires the names, and leaves omitted fields unchanged.
 *
 * @type {import('../form/useRecordSubmit').RecordAdapter}
 */
export const profileAdapter = {
  buildFormValues: profile => buildFormValues(profile, FIELD_NAMES),
  buildBody: ({ firstName, lastName }, edits) => ({
    firstName,
    lastName,
    ...edits,
  }),
  describeValue,
};

/**
 * A correction by staff also requires `dob`.
 *
 * @type {import('../form/useRecordSubmit').RecordAdapter}
 */
export const patientRecordAdapter = {
  buildFormValues: patient => buildFormValues(patient, STAFF_FIELD_NAMES),
  buildBody: ({ firstName, lastName, dob }, edits) =>
    normalizeBirthDate({ firstName, lastName, dob, ...edits }),
  describeValue,
};

/**
 * The form of ProfileFields. It is empty without a `profile`, and a refetched `profile` changes
 * only the fields that the user has not edited. `isStaffEntry` adds the field `dob`.
 */
const useProfileForm = (profile, { isStaffEntry = false } = {}) =>
  useForm({
    values: buildFormValues(
      profile,
      isStaffEntry ? STAFF_FIELD_NAMES : FIELD_NAMES,
    ),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });

export default useProfileForm;
