import { screen } from '@testing-library/react-native';
import PatientRecordScreen from '../../../src/screens/staff/PatientRecordScreen';
import { pressButton } from '../../support/buttons';
import { PATIENT_RECORD } from '../../support/profile';
import { renderScreen } from '../../support/renderScreen';
import { STAFF_USER } from '../../support/users';

const renderRecord = async fields => {
  const rendered = await renderScreen(PatientRecordScreen, {
    user: STAFF_USER,
    params: { patientId: 'patient-1' },
    responses: {
      'GET /staff/patients/patient-1': {
        ...PATIENT_RECORD,
        ...fields,
      },
      'POST /staff/patients/patient-1/access-code': {
        code: 'ABCD2345',
        expiresAt: '2099-03-04T15:00:00Z',
      },
    },
  });
  await screen.findByRole('heading', { name: 'Ada Quinlan' });
  return rendered;
};

afterEach(() => jest.useRealTimers());

it.each([
  [{ notificationsEnabled: true }, 'Notifications on'],
  [{ notificationsEnabled: false }, 'Notifications off'],
  [{ hasAccount: false, username: null }, 'No app'],
])('labels a patient with %j as %j', async (fields, expectedLabel) => {
  await renderRecord(fields);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it("calls the patient's number", async () => {
  const { device } = await renderRecord();

  await pressButton('Call');

  expect(device.store.getState().openedLinks).toEqual(['tel:2025550143']);
});

it('hides Call when the patient has no number', async () => {
  await renderRecord({ phone: '' });

  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

it.each([
  ['Book a visit', 'BookVisit'],
  ['Message', 'Compose'],
])('passes the patient from %j to %s', async (label, name) => {
  const { onNavigate } = await renderRecord();

  await pressButton(label);

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name,
    params: { patientId: 'patient-1' },
  });
});

it("shows a new access code with its expiry in the clinic's zone", async () => {
  await renderRecord();

  await pressButton('Access code');
  await pressButton('Create code');

  expect(await screen.findByText('ABCD 2345')).toBeOnTheScreen();
  expect(screen.getByText(/Mar 4, 2099 at 10:00 AM/)).toBeOnTheScreen();
});

it('keeps a new access code in view after a double tap', async () => {
  jest.useFakeTimers();
  await renderRecord();
  await pressButton('Access code');

  await pressButton('Create code');

  expect(await screen.findByRole('button', { name: 'Done' })).toBeDisabled();
});
