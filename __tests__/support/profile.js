/** Complete, except for the card photos. */
export const PROFILE = {
  firstName: 'Ada',
  middleName: '',
  lastName: 'Quinlan',
  dob: '1956-03-14',
  addressLine: '12 Alder Street',
  city: 'San Francisco, CA',
  postcode: '94117',
  email: 'ada@example.com',
  phone: '2025550143',
  insurancePayer: 'Pacific Health Plan',
  memberId: 'PH44710923',
  groupNumber: '',
  cardFrontId: null,
  cardBackId: null,
  updatedAt: '2027-01-04T15:00:00Z',
};

/** The same patient as staff get them. */
export const PATIENT_RECORD = {
  ...PROFILE,
  id: 'patient-1',
  hasAccount: true,
  username: 'ada.quinlan',
  notificationsEnabled: true,
};
