import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import BookVisitScreen from '../../../src/screens/staff/BookVisitScreen';
import { ORGANISATION } from '../../support/appointments';
import { pressButton } from '../../support/buttons';
import { PATIENT_RECORD } from '../../support/profile';
import { renderScreen } from '../../support/renderScreen';
import { STAFF_USER } from '../../support/users';

const SLOT = '2027-01-11T14:00:00Z';

const renderBooking = (organisation = ORGANISATION) =>
  renderScreen(BookVisitScreen, {
    user: STAFF_USER,
    params: { patientId: 'patient-1' },
    responses: {
      'GET /org': organisation,
      'GET /slots': { items: [SLOT] },
      'GET /staff/patients/patient-1': PATIENT_RECORD,
    },
  });

jest.useFakeTimers({ now: new Date('2027-01-09T15:00:00Z') });

it('books the chosen slot for the patient', async () => {
  const { sendRequest } = await renderBooking();

  await userEvent.press(await screen.findByRole('radio', { name: '9:00 AM' }));
  await fireEvent.changeText(
    screen.getByLabelText('Reason for visit'),
    'Cough',
  );
  await pressButton('Book visit');

  await waitFor(() =>
    expect(sendRequest.mock.lastCall[0].data).toEqual({
      patientId: 'patient-1',
      locationId: 'location-1',
      providerId: 'provider-1',
      scheduledAt: SLOT,
      reason: 'Cough',
    }),
  );
});

it.each(['Free times', 'Custom time'])(
  'asks for a time under %j',
  async name => {
    await renderBooking();
    await userEvent.press(await screen.findByRole('tab', { name }));

    await pressButton('Book visit');

    expect(await screen.findByText('Choose a time.')).toBeOnTheScreen();
  },
);

it('points to Clinic when no provider has hours', async () => {
  await renderBooking({ ...ORGANISATION, providers: [] });

  expect(
    await screen.findByRole('button', { name: 'Open Clinic' }),
  ).toBeOnTheScreen();
});
