const CLINIC_FIELDS = {
  orgId: 'org-1',
  orgName: 'Riverside Family Health',
  timezone: 'America/New_York',
};

export const PATIENT_USER = {
  id: 'patient-1',
  role: 'patient',
  username: 'ada.quinlan',
  firstName: 'Ada',
  middleName: '',
  lastName: 'Quinlan',
  dob: '1956-03-14',
  ...CLINIC_FIELDS,
};

export const STAFF_USER = {
  id: 'staff-1',
  role: 'staff',
  username: 'rosa.ibarra',
  firstName: 'Rosa',
  middleName: '',
  lastName: 'Ibarra',
  dob: null,
  ...CLINIC_FIELDS,
};

export const KIOSK_USER = {
  id: 'kiosk',
  role: 'kiosk',
  locationName: 'Haight Street Clinic',
  ...CLINIC_FIELDS,
};
