// A notification can open a record that is newer than the phone's cache.

import { sendMessage } from '../../support/notifications';
import { bookVisit } from '../../support/records';
import { RECORD_STATES, waitForText } from '../steps';
import { NEW_PATIENT_WITH_BARCODE } from '../users';

const waitForHome = waitForText('Show barcode');

/** Runs `createMessage(records)`, then taps the notification of the message that it caused. */
const tapNewNotification = createMessage => async (page, records) => {
  await createMessage(records);
  const { items } = await records.patient.api.get('/messages');
  const { id: messageId, appointmentId } = items[0];
  await page.evaluate(payload => window.device.tapNotification(payload), {
    messageId,
    appointmentId,
  });
};

export const notificationTapScreens = [
  {
    name: 'patient-visit-from-push',
    route: 'Visit',
    steps: [
      waitForHome,
      tapNewNotification(({ clinic, patient }) =>
        bookVisit(clinic, patient, { hoursAhead: 120 }),
      ),
    ],
  },
  {
    name: 'patient-visit-message-from-push',
    route: 'Visit',
    steps: [
      waitForHome,
      tapNewNotification(({ clinic, patient, visit }) =>
        sendMessage(clinic, patient, { appointmentId: visit.id }),
      ),
    ],
  },
  {
    name: 'patient-message-from-push',
    route: 'Message',
    steps: [
      waitForHome,
      tapNewNotification(({ clinic, patient }) => sendMessage(clinic, patient)),
    ],
  },
].map(screen => ({
  user: NEW_PATIENT_WITH_BARCODE,
  states: RECORD_STATES,
  ...screen,
}));
