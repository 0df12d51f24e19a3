import { screen, userEvent } from '@testing-library/react-native';
import ComposeScreen from '../../../src/screens/staff/ComposeScreen';
import { buildAppointment } from '../../support/appointments';
import { renderScreen } from '../../support/renderScreen';
import { PATIENT_USER, STAFF_USER } from '../../support/users';

const renderCompose = async ({
  params = { patientId: PATIENT_USER.id },
  patientFields,
} = {}) => {
  const rendered = await renderScreen(ComposeScreen, {
    user: STAFF_USER,
    params,
    responses: {
      'GET /staff/appointments/appointment-1': buildAppointment(),
      'GET /staff/patients/patient-1': {
        ...PATIENT_USER,
        hasAccount: true,
        notificationsEnabled: true,
        ...patientFields,
      },
    },
  });
  await screen.findByText('Ada Quinlan');
  return rendered;
};

const submitMessage = async body => {
  await userEvent.paste(screen.getByLabelText('Title'), 'Results');
  await userEvent.paste(screen.getByLabelText('Message'), body);
  await userEvent.press(screen.getByRole('button', { name: 'Send message' }));
};

it("sends to the appointment's patient", async () => {
  const params = { appointmentId: 'appointment-1' };
  const { sendRequest } = await renderCompose({ params });

  await submitMessage('All normal.');

  expect(sendRequest.mock.lastCall[0].data).toEqual({
    ...params,
    recipientId: PATIENT_USER.id,
    title: 'Results',
    body: 'All normal.',
  });
});

it.each([
  ['This is required.', ' \n '],
  ['Use at most 4,000 characters.', 'a'.repeat(4001)],
])('shows "%s" and keeps the text', async (expectedError, body) => {
  await renderCompose();

  await submitMessage(body);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message').props.value).toBe(body);
});

it.each([
  [true, /Ada has notifications off/],
  [false, /Ada doesn't use the app/],
])(
  'warns that no push will arrive when hasAccount=%s',
  async (hasAccount, expectedText) => {
    await renderCompose({
      patientFields: { hasAccount, notificationsEnabled: false },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
