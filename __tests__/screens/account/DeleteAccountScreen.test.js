import { screen } from '@testing-library/react-native';
import DeleteAccountScreen from '../../../src/screens/account/DeleteAccountScreen';
import { renderScreen } from '../../support/renderScreen';
import { PATIENT_USER } from '../../support/users';

it.each([
  ['org-1', 'The clinic keeps its visit records'],
  [null, 'No clinic is linked, so nothing is kept.'],
])('with orgId=%s says "%s"', async (orgId, expectedText) => {
  await renderScreen(DeleteAccountScreen, { user: { ...PATIENT_USER, orgId } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
