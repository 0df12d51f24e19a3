import { expectDeviceState, getText, pressButton } from './support/app';
import { openAppointments, pressVisitAction } from './support/appointments';
import { expect, test } from './support/fixtures';
import { bookVisit, createLocation } from './support/records';

const getMap = page => page.getByRole('img', { name: /^Street map/ });

test('a location with tiles shows its street map and opens the maps app', async ({
  openDevice,
  clinic,
  patient,
}) => {
  await bookVisit(clinic, patient);
  const page = await openAppointments(openDevice, patient);

  await pressVisitAction(page, 'Directions');
  await pressButton(page, 'Open in maps');

  await expect(getMap(page).locator('img').first()).toHaveJSProperty(
    'naturalWidth',
    512,
  );
  await expect(getText(page, '© OpenStreetMap contributors')).toBeVisible();
  await expectDeviceState(page, 'openedLinks').toEqual([
    'geo:37.77045,-122.4444',
  ]);
});

test('a location without tiles shows its address and opens the maps app', async ({
  openDevice,
  clinic,
  patient,
}) => {
  const location = await createLocation(clinic, {
    name: 'Mill Road Clinic',
    addressLine: '48 Mill Road',
    city: 'Albany, NY',
    postcode: '12207',
    lat: 42.65,
    lng: -73.75,
  });
  await bookVisit(clinic, patient, { locationId: location.id });
  const page = await openAppointments(openDevice, patient);

  await pressVisitAction(page, 'Directions');
  await pressButton(page, 'Open in maps');

  await expect(getText(page, '48 Mill Road Albany, NY 12207')).toBeVisible();
  await expect(getMap(page)).toBeHidden();
  await expectDeviceState(page, 'openedLinks').toEqual(['geo:42.65,-73.75']);
});
