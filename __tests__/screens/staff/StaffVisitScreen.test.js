import { screen, userEvent } from '@testing-library/react-native';
import StaffVisitScreen from '../../../src/screens/staff/StaffVisitScreen';
import { buildPage } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import {
  buildStaffAppointment,
  buildStaffRequest,
  getInstantInHours,
} from '../../support/staffAppointments';
import { STAFF_USER } from '../../support/users';

const VISIT_URL = '/staff/appointments/appointment-1';

const renderVisit = (detailResponse, responses) =>
  renderScreen(StaffVisitScreen, {
    user: STAFF_USER,
    params: { appointmentId: 'appointment-1' },
    responses: { [`GET ${VISIT_URL}`]: detailResponse, ...responses },
  });

const findButton = name => screen.findByRole('button', { name });

afterEach(() => jest.useRealTimers());

it('offers only the allowed actions', async () => {
  await renderVisit(
    buildStaffAppointment({ status: 'NoShow', allowedActions: ['undoNoShow'] }),
  );

  expect(await findButton('Undo no-show')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^(Mark|Move|Cancel|Send)/ }),
  ).toBeNull();
});

it('offers no-show once the visit has started', async () => {
  const visit = buildStaffAppointment({ scheduledAt: getInstantInHours(-0.1) });

  await renderVisit(
    jest
      .fn(() => ({ ...visit, allowedActions: ['noShow'] }))
      .mockReturnValueOnce(visit),
  );

  expect(await findButton('Mark no-show')).toBeOnTheScreen();
});

it('sends one reminder for a double tap', async () => {
  jest.useFakeTimers();
  const visit = buildStaffAppointment();
  const sendReminder = jest.fn(() => visit);
  await renderVisit(visit, { [`POST ${VISIT_URL}/remind`]: sendReminder });

  await userEvent.press(await findButton('Send reminder'));
  await screen.findByText('Reminder sent to Ada Quinlan');
  await userEvent.press(await findButton('Send reminder'));

  expect(sendReminder).toHaveBeenCalledTimes(1);
});

it('names each changed part of the profile once', async () => {
  await renderVisit(
    buildStaffAppointment({
      changedProfileFields: ['phone', 'city', 'postcode', 'memberId'],
      profileChangedAt: '2020-01-09T15:00:00Z',
    }),
  );

  expect(
    await screen.findByText('Phone, address and insurance, on Jan 9, 2020'),
  ).toBeOnTheScreen();
});

describe('a patient without the app', () => {
  const visit = buildStaffAppointment({
    hasAccount: false,
    notificationsEnabled: false,
  });

  it('is offered a call before the visit is cancelled', async () => {
    await renderVisit({
      ...visit,
      patient: { ...visit.patient, phone: '2025550143' },
    });

    await userEvent.press(await findButton('Cancel visit'));

    expect(await findButton('Call (202) 555-0143')).toBeOnTheScreen();
  });

  it('has their forms taken at the desk', async () => {
    await renderVisit(visit);

    expect(
      await screen.findByText(/need to be taken at the desk/),
    ).toBeOnTheScreen();
  });
});

it('lists a submission that a reschedule made void', async () => {
  const submission = {
    id: 'submission-1',
    submittedAt: '2020-01-08T15:00:00Z',
    voidedAt: '2020-01-09T15:00:00Z',
  };

  await renderVisit(buildStaffRequest({ rescheduleCount: 1 }), {
    [`GET ${VISIT_URL}/submissions`]: buildPage([submission]),
  });

  expect(await screen.findByText('Void since Jan 9, 2020')).toBeOnTheScreen();
});

it('shows when the patient checked in', async () => {
  await renderVisit(
    buildStaffAppointment({
      status: 'Arrived',
      precheckinAt: '2020-01-08T15:00:00Z',
      arrivedAt: '2020-01-09T15:00:00Z',
    }),
  );

  expect(await screen.findByText('Jan 9, 2020 at 10:00 AM')).toBeOnTheScreen();
});

it('shows why a request was declined', async () => {
  await renderVisit(
    buildStaffRequest({
      status: 'Declined',
      allowedActions: [],
      declineReason: 'Fully booked',
    }),
  );

  expect(await screen.findByText('Fully booked')).toBeOnTheScreen();
});

it('opens Compose for the visit from Message', async () => {
  const { onNavigate } = await renderVisit(buildStaffAppointment());

  await userEvent.press(await findButton('Message'));

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'Compose',
    params: { patientId: 'patient-1', appointmentId: 'appointment-1' },
  });
});
