import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import MyProfileScreen from '../../../src/screens/patient/MyProfileScreen';
import EditLocationScreen from '../../../src/screens/staff/EditLocationScreen';
import EditProviderScreen from '../../../src/screens/staff/EditProviderScreen';
import { LOCATION, ORGANISATION } from '../../support/appointments';
import { pressButton } from '../../support/buttons';
import { buildPage } from '../../support/mockApi';
import { PROFILE } from '../../support/profile';
import { MONDAY_HOURS, STAFF_PROVIDER } from '../../support/providers';
import { renderScreen } from '../../support/renderScreen';
import { STAFF_USER } from '../../support/users';
import {
  VERSION_MISMATCH,
  createVersionedRecord,
} from '../../support/versionedRecord';

jest.useFakeTimers();

const enterCity = async city =>
  userEvent.paste(await screen.findByLabelText('City'), city);

const renderProfile = async () => {
  const { getRecord, updateRecord, handleSave } =
    createVersionedRecord(PROFILE);
  await renderScreen(MyProfileScreen, {
    responses: { 'GET /profile': getRecord, 'PUT /profile': handleSave },
  });
  await screen.findByDisplayValue(PROFILE.city);
  return { getProfile: getRecord, updateProfile: updateRecord };
};

const renderCityConflict = async () => {
  const api = await renderProfile();
  await enterCity('Oakland');
  api.updateProfile({ city: 'Dover', memberId: 'M5' });
  await pressButton('Save');
  await screen.findByText('City: Dover');
  await screen.findByDisplayValue('M5');
  return api;
};

describe('after a conflict', () => {
  it('keeps the typed text', async () => {
    await renderCityConflict();

    expect(screen.getByLabelText('City')).toHaveDisplayValue('Oakland');
  });

  it('ignores the second tap of a double tap', async () => {
    await renderCityConflict();

    expect(screen.getByRole('button', { name: 'Save mine' })).toBeDisabled();
  });

  it.each(['Oakland', PROFILE.city])(
    'saves %j, and keeps the other change',
    async city => {
      const { getProfile } = await renderCityConflict();

      await enterCity(city);
      await pressButton('Save mine');

      await screen.findByText('Profile saved');
      expect(getProfile()).toMatchObject({ city, memberId: 'M5' });
    },
  );

  it('reports a further change of the same field', async () => {
    const { updateProfile } = await renderCityConflict();
    updateProfile({ city: '' });

    await pressButton('Save mine');

    expect(await screen.findByText('City: (empty)')).toBeOnTheScreen();
  });

  it('removes the notice once the user has entered the saved value', async () => {
    await renderCityConflict();

    await enterCity('Dover');
    await enterCity('Dover, DE');

    expect(screen.queryByText('City: Dover')).not.toBeOnTheScreen();
  });
});

it('saves over a change that was on screen before the edit', async () => {
  const { updateProfile } = await renderProfile();
  updateProfile({ city: 'Dover' });
  await act(() => focusManager.onFocus());
  await screen.findByDisplayValue('Dover');

  await enterCity('Oakland');
  await pressButton('Save');

  expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
});

it("saves over the user's own earlier save", async () => {
  const { getProfile } = await renderProfile();
  await enterCity('Dover');
  await pressButton('Save');
  await screen.findByText('Profile saved');

  await enterCity('Oakland');
  await pressButton('Save');

  expect(getProfile().city).toBe('Oakland');
});

it('saves an edit that someone else made too', async () => {
  const { updateProfile } = await renderProfile();
  await enterCity('Dover');
  updateProfile({ city: 'Dover' });

  await pressButton('Save');

  expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
});

it("shows the server's message when every attempt is outdated", async () => {
  await renderScreen(MyProfileScreen, {
    responses: { 'GET /profile': PROFILE, 'PUT /profile': VERSION_MISMATCH },
  });
  await enterCity('Dover');

  await pressButton('Save');

  expect(await screen.findByText(VERSION_MISMATCH.message)).toBeOnTheScreen();
});

it('finds a changed location on a later page of the list', async () => {
  await renderScreen(EditLocationScreen, {
    user: STAFF_USER,
    params: { location: LOCATION },
    responses: {
      'GET /staff/locations': ({ params }) =>
        params.cursor
          ? buildPage([{ ...LOCATION, city: 'Dover' }])
          : { items: [], nextCursor: 'page-2' },
      [`PUT /staff/locations/${LOCATION.id}`]: VERSION_MISMATCH,
    },
  });
  await enterCity('Oakland');

  await pressButton('Save');

  expect(await screen.findByText('City: Dover')).toBeOnTheScreen();
});

it.each([
  ['Monday: Not working', []],
  [
    'Monday: 9:00 AM – 5:00 PM (Cole Valley)',
    [{ ...MONDAY_HOURS, locationId: 'location-2' }],
  ],
])("describes a colleague's hours as %j", async (expectedText, weeklyHours) => {
  const locations = [LOCATION, { id: 'location-2', name: 'Cole Valley' }];
  await renderScreen(EditProviderScreen, {
    user: STAFF_USER,
    params: { provider: STAFF_PROVIDER },
    responses: {
      'GET /org': { ...ORGANISATION, locations },
      'GET /staff/providers/provider-1': { ...STAFF_PROVIDER, weeklyHours },
      'PUT /staff/providers/provider-1': VERSION_MISMATCH,
    },
  });
  await pressButton(/^Monday/);
  await pressButton('Add hours');

  await pressButton('Save');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
