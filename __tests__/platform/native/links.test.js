import { Linking, Platform } from 'react-native';
import { links } from '../../../src/platform/native/links';

it.each([
  ['ios', 'maps://?ll=37.77,-122.45&q=A%26E%20%28West%29'],
  ['android', 'geo:37.77,-122.45?q=37.77,-122.45(A%26E%20%28West%29)'],
])('opens a labelled map pin on %s', async (system, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', system);

  await links.openMaps({ lat: 37.77, lng: -122.45, name: 'A&E (West)' });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('dials a phone number without its separators', async () => {
  await links.callPhone('+1 (202) 555-0143');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+12025550143');
});

it('rejects when no app can open the link', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(links.callPhone('2025550143')).rejects.toThrow(
    'Unable to open URL',
  );
});

it("opens the app's system settings", async () => {
  await links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
