import { HOUR_MS, buildAppointment } from './appointments';

export const getInstantInHours = hours =>
  new Date(Date.now() + hours * HOUR_MS).toISOString();

/** A Confirmed visit as staff get it, with the fields of its detail. */
export const buildStaffAppointment = fields =>
  buildAppointment({
    allowedActions: ['openPrecheckin', 'arrive', 'move', 'cancel', 'remind'],
    patient: {
      id: 'patient-1',
      firstName: 'Ada',
      lastName: 'Quinlan',
      dob: '1956-03-14',
      phone: '',
    },
    hasDeclinedConsent: false,
    hasFlaggedAnswer: false,
    arrivedOnOtherDay: false,
    arrivedAtOtherLocation: false,
    hasAccount: true,
    notificationsEnabled: true,
    insurance: {
      insurancePayer: '',
      memberId: '',
      groupNumber: '',
      cardFrontId: null,
      cardBackId: null,
    },
    changedProfileFields: [],
    profileChangedAt: null,
    ...fields,
  });

export const buildStaffRequest = fields =>
  buildStaffAppointment({
    status: 'Requested',
    scheduledAt: null,
    allowedActions: ['confirm', 'decline', 'cancel'],
    ...fields,
  });
