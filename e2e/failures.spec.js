// The app against the stub API, which can give any response on demand.

import {
  fillFields,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  setDeviceState,
  signIn,
  submitSignIn,
} from './support/app';
import {
  TIMEOUT_TEXT,
  getOfflineNotice,
  getToast,
  pressRetryToast,
} from './support/feedback';
import { expect, test } from './support/fixtures';

const ACCOUNT = { username: 'ada.quinlan', password: 'any password 1' };
const SAVE_ROUTE = 'PUT /profile';
const NEW_CITY = 'Oakland, CA';
const PAST_TIMEOUT_MS = 60000;
const SERVER_ERROR_TEXT = 'Something went wrong on our side.';

const openApp = (openDevice, stubApi) =>
  openDevice({ account: ACCOUNT, apiPort: stubApi.port });

const openEditedProfile = async (openDevice, stubApi) => {
  const page = await openApp(openDevice, stubApi);
  await openTab(page, 'Profile');
  await fillFields(page, { City: NEW_CITY });
  return page;
};

const expectSavedCity = stubApi =>
  expect.poll(() => stubApi.records.profile.city);

test('a write times out after 15 s, and Retry repeats it with the same key', async ({
  openDevice,
  stubApi,
}) => {
  const page = await openEditedProfile(openDevice, stubApi);
  stubApi.setFault({ route: SAVE_ROUTE, delayMs: PAST_TIMEOUT_MS });
  const pressedAt = Date.now();

  await pressButton(page, 'Save');
  await getToast(page, TIMEOUT_TEXT).waitFor({ timeout: 30000 });
  expect(Date.now() - pressedAt).toBeGreaterThanOrEqual(15000);
  stubApi.clearFaults();
  await pressRetryToast(page, TIMEOUT_TEXT);

  await expect(getToast(page, 'Profile saved')).toBeVisible();
  const [firstKey, ...laterKeys] = stubApi
    .listRequests(SAVE_ROUTE)
    .map(({ headers }) => headers['idempotency-key']);
  expect(firstKey).toBeDefined();
  expect(laterKeys).toEqual([firstKey]);
});

test('a read times out with a toast whose Retry loads it', async ({
  openDevice,
  stubApi,
}) => {
  stubApi.setFault({ route: 'GET /messages', delayMs: PAST_TIMEOUT_MS });
  const page = await openApp(openDevice, stubApi);
  await openTab(page, 'Activity');
  await expect
    .poll(() => stubApi.listRequests('GET /messages'))
    .toHaveLength(1);
  stubApi.clearFaults();

  await pressRetryToast(page, TIMEOUT_TEXT);

  await expect(getText(page, 'Before your visit')).toBeVisible();
});

test('a 401 returns to Sign in', async ({ openDevice, stubApi }) => {
  const page = await openEditedProfile(openDevice, stubApi);
  stubApi.setFault({ route: SAVE_ROUTE, status: 401 });

  await pressButton(page, 'Save');

  await expect(
    getText(page, 'Your session has ended. Please sign in again.'),
  ).toBeVisible();
});

test("an earlier session's late 401 leaves the new session signed in", async ({
  openDevice,
  stubApi,
}) => {
  const page = await openEditedProfile(openDevice, stubApi);
  stubApi.setFault({
    route: SAVE_ROUTE,
    status: 401,
    delayMs: PAST_TIMEOUT_MS,
  });
  await pressButton(page, 'Save');
  await expect.poll(() => stubApi.listRequests(SAVE_ROUTE)).toHaveLength(1);
  stubApi.setFault({ route: 'GET /auth/me', status: 401 });
  await setDeviceState(page, { appState: 'background' });
  await setDeviceState(page, { appState: 'active' });
  await expect(getField(page, 'Password')).toBeVisible();
  stubApi.clearFaults();
  await signIn(page, ACCOUNT);

  const lateResponse = page.waitForEvent(
    'requestfinished',
    request => request.method() === 'PUT',
  );
  stubApi.flushResponses();
  await lateResponse;

  await openTab(page, 'Activity');
  await expect(getText(page, 'Before your visit')).toBeVisible();
});

for (const status of [403, 409, 422, 429]) {
  test(`a ${status} shows the server's message inline and keeps the input`, async ({
    openDevice,
    stubApi,
  }) => {
    const page = await openEditedProfile(openDevice, stubApi);
    const message = 'The clinic refused this change.';
    stubApi.setFault({ route: SAVE_ROUTE, status, message });

    await pressButton(page, 'Save');

    await expect(getText(page, message)).toBeVisible();
    expect(await getToast(page).count()).toBe(0);
    await expect(getField(page, 'City')).toHaveValue(NEW_CITY);
  });
}

test('a 422 for a field shows its message and focuses that field', async ({
  openDevice,
  stubApi,
}) => {
  const page = await openEditedProfile(openDevice, stubApi);
  const fields = { city: 'Enter a shorter city name.' };
  stubApi.setFault({ route: SAVE_ROUTE, status: 422, fields });

  await pressButton(page, 'Save');

  await expect(getText(page, fields.city)).toBeVisible();
  await expect(getField(page, 'City')).toBeFocused();
});

test('a 500 on a write shows a plain toast whose Retry saves', async ({
  openDevice,
  stubApi,
}) => {
  const page = await openEditedProfile(openDevice, stubApi);
  stubApi.setFault({ route: SAVE_ROUTE, status: 500, message: 'KeyError' });

  await pressButton(page, 'Save');
  await expect(getToast(page, SERVER_ERROR_TEXT)).toBeVisible();
  await expect(page.getByText('KeyError')).toBeHidden();
  stubApi.clearFaults();
  await pressRetryToast(page, SERVER_ERROR_TEXT);

  await expectSavedCity(stubApi).toBe(NEW_CITY);
});

test('a 500 on a read shows a plain message whose Retry loads it', async ({
  openDevice,
  stubApi,
}) => {
  stubApi.setFault({ route: 'GET /messages', status: 500 });
  const page = await openApp(openDevice, stubApi);
  await openTab(page, 'Activity');
  await expect(getText(page, SERVER_ERROR_TEXT)).toBeVisible();
  stubApi.clearFaults();

  await pressButton(page, 'Retry');

  await expect(getText(page, 'Before your visit')).toBeVisible();
});

test('an unreachable server blocks a write, keeps the input and queues nothing', async ({
  openDevice,
  stubApi,
}) => {
  const page = await openEditedProfile(openDevice, stubApi);
  await stubApi.stop();

  await pressButton(page, 'Save');
  await expect(getToast(page, "You're offline")).toBeVisible();
  await expect(getOfflineNotice(page)).toBeVisible();
  await stubApi.resume();
  await expect(getOfflineNotice(page)).toBeHidden();

  await expect(getField(page, 'City')).toHaveValue(NEW_CITY);
  expect(stubApi.listRequests(SAVE_ROUTE)).toHaveLength(0);
  await pressButton(page, 'Save');
  await expectSavedCity(stubApi).toBe(NEW_CITY);
  expect(stubApi.listRequests(SAVE_ROUTE)).toHaveLength(1);
});

test('a read that failed loads by itself when the server returns', async ({
  openDevice,
  stubApi,
}) => {
  const page = await openApp(openDevice, stubApi);
  await expect(getButton(page, 'Start pre check-in')).toBeVisible();
  await stubApi.stop();
  await pressButton(page, 'Start pre check-in');
  await expect(getText(page, 'This needs a connection')).toBeVisible();

  await stubApi.resume();

  await expect(getButton(page, 'Confirm visit')).toBeVisible();
});

test('Sign in drops its offline notice when the server returns', async ({
  openDevice,
  stubApi,
}) => {
  const page = await openDevice({ apiPort: stubApi.port });
  await stubApi.stop();
  await submitSignIn(page, ACCOUNT);
  await expect(getOfflineNotice(page)).toBeVisible();

  await stubApi.resume();

  await expect(getOfflineNotice(page)).toBeHidden();
});
