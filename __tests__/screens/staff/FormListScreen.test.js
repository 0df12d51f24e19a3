import { screen } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import FormListScreen from '../../../src/screens/staff/FormListScreen';
import { buildStaffQuestionnaire } from '../../support/forms';
import { renderScreen } from '../../support/renderScreen';
import { STAFF_USER } from '../../support/users';

jest.useFakeTimers();

const renderList = response =>
  renderScreen(FormListScreen, {
    user: STAFF_USER,
    responses: {
      'GET /staff/questionnaires': response,
      'GET /org': { providers: [{ id: 'okafor', displayName: 'Dr. Okafor' }] },
    },
  });

it.each([
  ['No questionnaires yet', { items: [], nextCursor: null }],
  ['This needs a connection', new ApiError('offline')],
  ["We couldn't load this", new ApiError('server')],
])('shows the state "%s"', async (expectedTitle, response) => {
  await renderList(response);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it.each([
  ['Version 3 · 2 questions', { version: 3 }],
  ['First visits', { audience: 'firstVisit' }],
  ['Dr. Okafor', { audience: 'providers', providerIds: ['okafor'] }],
  [
    '2 providers',
    { audience: 'providers', providerIds: ['okafor', 'inactive'] },
  ],
  ['Retired', { active: false }],
])('labels a questionnaire "%s"', async (expectedText, fields) => {
  await renderList({
    items: [buildStaffQuestionnaire(fields)],
    nextCursor: null,
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
