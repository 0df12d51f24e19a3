import { signOut } from './support/account';
import {
  expectDeviceState,
  fillFields,
  getButton,
  getDeviceState,
  pressButton,
  restartApp,
  setDeviceState,
  signIn,
} from './support/app';
import { expectCacheItem, openCachedDevice } from './support/deviceCache';
import { expect, test } from './support/fixtures';
import { getRequestCard, openRequests } from './support/frontDesk';
import {
  expectRegistration,
  openRegisteredDevice,
  sendMessage,
  waitForNotification,
} from './support/notifications';
import { openPatient } from './support/patients';
import { confirmDetails } from './support/precheckin';
import {
  bookVisit,
  createPatient,
  createQuestionnaire,
  requestVisit,
  submitPrecheckin,
} from './support/records';

const EMPTY_CACHE = { isInstalled: 'true' };

/** A phone on Home that holds a draft of one visit and the barcode `token` of a later one. */
const openDeviceWithDraft = async ({ openDevice, clinic, patient }) => {
  const { checkinToken } = await submitPrecheckin(
    patient,
    await bookVisit(clinic, patient),
  );
  await createQuestionnaire(clinic, [{ text: 'Medicines', type: 'text' }]);
  await bookVisit(clinic, patient, { hoursAhead: 24, reason: 'Knee pain' });
  const page = await openRegisteredDevice(openDevice, patient);
  await pressButton(page, 'Start pre check-in');
  await confirmDetails(page);
  await fillFields(page, { Medicines: 'Metformin' });
  await expectCacheItem(page, 'precheckinDrafts').toContain('Metformin');
  await expectCacheItem(page, 'queryCache').toContain(checkinToken.token);
  await restartApp(page);
  return { page, token: checkinToken.token };
};

test('the cache and the draft hold no plain text', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const { page, token } = await openDeviceWithDraft({
    openDevice,
    clinic,
    patient,
  });

  const storedText = Object.values(await getDeviceState(page, 'cacheItems'))
    .flatMap(value => [value, Buffer.from(value, 'hex').toString()])
    .join();

  expect(storedText).not.toMatch(
    new RegExp(`Metformin|Quinlan|Knee pain|${token}`),
  );
});

test('a corrupt cache is discarded and refetched', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const visit = await bookVisit(clinic, patient);
  const page = await openCachedDevice(openDevice, patient);
  const { queryCache } = await getDeviceState(page, 'cacheItems');

  const restartedPage = await openDevice({
    deviceState: {
      secureItems: await getDeviceState(page, 'secureItems'),
      cacheItems: { ...EMPTY_CACHE, queryCache: queryCache.slice(0, -10) },
    },
  });

  await expect(getButton(restartedPage, 'Start pre check-in')).toBeVisible();
  await expectCacheItem(restartedPage, 'queryCache').toContain(visit.id);
});

test('a staff phone stores nothing about patients', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await requestVisit(clinic, patient);
  const page = await openRequests(openDevice, clinic);
  await expect(getRequestCard(page, 'Ada Quinlan')).toBeVisible();

  await openPatient(page, 'Ada Quinlan');

  expect(await getDeviceState(page, 'cacheItems')).toEqual(EMPTY_CACHE);
  expect(
    JSON.stringify(await getDeviceState(page, 'secureItems')),
  ).not.toContain('Quinlan');
});

for (const [connection, isOnline] of Object.entries({
  online: true,
  offline: false,
})) {
  test(`signing out ${connection} erases the visits, draft, barcode, badge and push token`, async ({
    openDevice,
    clinic,
    patient,
  }) => {
    const { page } = await openDeviceWithDraft({ openDevice, clinic, patient });
    await expectDeviceState(page, 'badgeCount').toBe(3);
    await setDeviceState(page, { isOnline });

    await signOut(page);

    await expect(getButton(page, 'Sign in')).toBeVisible();
    await expectDeviceState(page, 'cacheItems').toEqual(EMPTY_CACHE);
    await expectDeviceState(page, 'secureItems').toEqual({});
    await expectDeviceState(page, 'badgeCount').toBe(0);
    await expectDeviceState(page, 'pushToken').toBeNull();
  });
}

test("after an offline sign-out, the next user gets none of the previous user's pushes or visits", async ({
  openDevice,
  clinic,
  patient,
}) => {
  const nextPatient = await createPatient(clinic, { firstName: 'Noor' });
  await submitPrecheckin(patient, await bookVisit(clinic, patient));
  const page = await openRegisteredDevice(openDevice, patient);
  const pushToken = await getDeviceState(page, 'pushToken');
  await setDeviceState(page, { isOnline: false });
  await signOut(page);
  await expectDeviceState(page, 'pushToken').toBeNull();
  await setDeviceState(page, { isOnline: true });
  // APNs gives an app the same token again, and the server still has it for the previous user.
  await page.evaluate(token => {
    window.device.platform.push.getToken = async () => {
      window.device.store.setState({ pushToken: token });
      return { token };
    };
  }, pushToken);
  await signIn(page, nextPatient);
  await expectRegistration(clinic, nextPatient).toBe(true);

  await sendMessage(clinic, patient);
  const { id: messageId } = await sendMessage(clinic, nextPatient);

  await waitForNotification(page);
  await expectDeviceState(page, 'notifications').toMatchObject([{ messageId }]);
  await expectDeviceState(page, 'badgeCount').toBe(1);
  await expect(getButton(page, 'Show barcode')).toBeHidden();
});
