import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import PatientSearchScreen from '../../../src/screens/staff/PatientSearchScreen';
import { renderScreen } from '../../support/renderScreen';
import { advanceTime } from '../../support/timers';
import { STAFF_USER } from '../../support/users';

const renderSearch = (response = { items: [], nextCursor: null }) =>
  renderScreen(PatientSearchScreen, {
    user: STAFF_USER,
    responses: { 'GET /staff/patients': response },
  });

const enterSearchText = text =>
  fireEvent.changeText(screen.getByLabelText('Search patients'), text);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends one search for a run of keystrokes', async () => {
  const { sendRequest } = await renderSearch();

  for (const text of ['q', 'qu', 'qui', 'quin ']) {
    await enterSearchText(text);
    await advanceTime(200);
  }
  await advanceTime(100);

  const searchTexts = sendRequest.mock.calls.map(
    ([{ params }]) => params.query,
  );
  expect(searchTexts).toEqual(['', 'quin']);
});

it('explains how patients appear while the clinic has none', async () => {
  await renderSearch();

  expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
});

it('says when a search matches nobody', async () => {
  await renderSearch();

  await enterSearchText('zz');

  expect(await screen.findByText('No patient found')).toBeOnTheScreen();
});

it('offers Retry when the list cannot load', async () => {
  await renderSearch(new ApiError('server'));

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});
