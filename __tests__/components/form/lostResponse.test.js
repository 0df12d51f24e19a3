// The server commits a save, and its response never arrives.

import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import MyProfileScreen from '../../../src/screens/patient/MyProfileScreen';
import EditLocationScreen from '../../../src/screens/staff/EditLocationScreen';
import EditPatientScreen from '../../../src/screens/staff/EditPatientScreen';
import EditProviderScreen from '../../../src/screens/staff/EditProviderScreen';
import { LOCATION, ORGANISATION } from '../../support/appointments';
import { pressButton } from '../../support/buttons';
import { buildPage } from '../../support/mockApi';
import { renderWizard } from '../../support/precheckin';
import { PROFILE } from '../../support/profile';
import { STAFF_PROVIDER } from '../../support/providers';
import { renderScreen } from '../../support/renderScreen';
import { STAFF_USER } from '../../support/users';
import { createVersionedRecord } from '../../support/versionedRecord';

jest.useFakeTimers({ now: new Date('2027-01-09T15:00:00Z') });

/** The responses for `record` at `path`. Its first save is committed, then times out. */
const buildResponses = (path, { getRecord, handleSave }) => ({
  [`GET ${path}`]: getRecord,
  [`PUT ${path}`]: jest.fn(handleSave).mockImplementationOnce(request => {
    handleSave(request);
    throw new ApiError('timeout');
  }),
});

const renderProfile = record =>
  renderScreen(MyProfileScreen, {
    responses: buildResponses('/profile', record),
  });

const renderProfileStep = async record => {
  await renderWizard({}, buildResponses('/profile', record));
  await pressButton('Confirm visit');
};

const renderPatientEditor = record =>
  renderScreen(EditPatientScreen, {
    user: STAFF_USER,
    params: { patientId: 'patient-1' },
    responses: buildResponses('/staff/patients/patient-1', record),
  });

const renderLocationEditor = record =>
  renderScreen(EditLocationScreen, {
    user: STAFF_USER,
    params: { location: record.getRecord() },
    responses: {
      'GET /staff/locations': () => buildPage([record.getRecord()]),
      ...buildResponses(`/staff/locations/${LOCATION.id}`, record),
    },
  });

const renderProviderEditor = record =>
  renderScreen(EditProviderScreen, {
    user: STAFF_USER,
    params: { provider: record.getRecord() },
    responses: {
      'GET /org': ORGANISATION,
      ...buildResponses(`/staff/providers/${STAFF_PROVIDER.id}`, record),
    },
  });

const enterText = (label, text) =>
  userEvent.paste(screen.getByLabelText(label), text);

const saveForm = async () => {
  await pressButton(/^Save( and continue)?$/);
  await act(() => jest.advanceTimersByTimeAsync(0));
};

const saveWithTimeout = async () => {
  await saveForm();
  await screen.findByRole('button', { name: 'Retry' });
};

const renderLostCity = async (renderEditor, fields = PROFILE) => {
  const record = createVersionedRecord(fields);
  await renderEditor(record);
  await screen.findByDisplayValue(fields.city);
  await enterText('City', 'Dover');
  await saveWithTimeout();
  return record;
};

describe.each([
  ['My Profile', renderProfile, PROFILE],
  ['the details step', renderProfileStep, PROFILE],
  ['the patient editor', renderPatientEditor, PROFILE],
  ['the location editor', renderLocationEditor, LOCATION],
])('%s', (_description, renderEditor, fields) => {
  it.each([
    ['the original value', fields.city],
    ['a third value, without a conflict', 'Oakland'],
  ])('saves %s', async (_valueDescription, city) => {
    const { getRecord } = await renderLostCity(renderEditor, fields);

    await enterText('City', city);
    await saveForm();

    expect(getRecord().city).toBe(city);
  });
});

it("restores a provider's original hours", async () => {
  const record = createVersionedRecord(STAFF_PROVIDER);
  await renderProviderEditor(record);
  await pressButton(/^Monday/);
  await pressButton('Add hours');
  await saveWithTimeout();

  await userEvent.press(
    screen.getAllByRole('button', { name: /^Remove/ }).at(-1),
  );
  await saveForm();

  expect(record.getRecord().weeklyHours).toEqual(STAFF_PROVIDER.weeklyHours);
});

it('keeps the retyped original value through a refetch', async () => {
  const { updateRecord } = await renderLostCity(renderProfile);
  await enterText('City', PROFILE.city);

  updateRecord({ memberId: 'M5' });
  await act(() => focusManager.onFocus());
  await screen.findByDisplayValue('M5');

  expect(screen.getByLabelText('City')).toHaveDisplayValue(PROFILE.city);
});

it("reports a colleague's later change of the same field", async () => {
  const { updateRecord } = await renderLostCity(renderLocationEditor, LOCATION);
  updateRecord({ city: 'Oakland' });

  await enterText('City', LOCATION.city);
  await saveForm();

  expect(await screen.findByText('City: Oakland')).toBeOnTheScreen();
});

it('needs no save to undo an edit that never left the phone', async () => {
  const error = new ApiError('offline', { wasSent: false });
  await renderWizard({}, { 'PUT /profile': error });
  await pressButton('Confirm visit');
  await enterText('City', 'Dover');
  await saveForm();
  await screen.findByText(error.message);

  await enterText('City', PROFILE.city);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
