import { fireEvent, screen } from '@testing-library/react-native';
import EditPatientScreen from '../../../src/screens/staff/EditPatientScreen';
import { pressButton } from '../../support/buttons';
import { PATIENT_RECORD } from '../../support/profile';
import { renderScreen } from '../../support/renderScreen';
import { STAFF_USER } from '../../support/users';

it('sends only the required fields and the edited one', async () => {
  const { sendRequest } = await renderScreen(EditPatientScreen, {
    user: STAFF_USER,
    params: { patientId: 'patient-1' },
    responses: { 'GET /staff/patients/patient-1': PATIENT_RECORD },
  });

  await fireEvent.changeText(
    await screen.findByDisplayValue('ada@example.com'),
    '',
  );
  await pressButton('Save');

  expect(sendRequest.mock.lastCall[0].data).toEqual({
    firstName: 'Ada',
    lastName: 'Quinlan',
    dob: '1956-03-14',
    email: '',
  });
});
