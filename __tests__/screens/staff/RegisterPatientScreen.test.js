import { fireEvent, screen } from '@testing-library/react-native';
import RegisterPatientScreen from '../../../src/screens/staff/RegisterPatientScreen';
import { pressButton } from '../../support/buttons';
import { buildPage } from '../../support/mockApi';
import { PATIENT_RECORD } from '../../support/profile';
import { renderScreen } from '../../support/renderScreen';
import { STAFF_USER } from '../../support/users';

const enterExistingPatient = async () => {
  await renderScreen(RegisterPatientScreen, {
    user: STAFF_USER,
    responses: { 'GET /staff/patients/matches': buildPage([PATIENT_RECORD]) },
  });
  await fireEvent.changeText(screen.getByLabelText('First name'), 'Ada');
  await fireEvent.changeText(screen.getByLabelText('Last name'), 'Quinlan');
  await fireEvent.changeText(
    screen.getByLabelText('Date of birth: Month'),
    '3/14/1956',
  );
};

it('warns as soon as the name and birth date match a patient', async () => {
  await enterExistingPatient();

  expect(await screen.findByText('Already registered?')).toBeOnTheScreen();
});

it('asks before it registers a second record', async () => {
  await enterExistingPatient();

  await pressButton('Register patient');

  expect(await screen.findByText('Is this the same person?')).toBeOnTheScreen();
});
