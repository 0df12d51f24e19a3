import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';
import { Platform } from 'react-native';
import { createBrightness } from '../../../src/platform/native/brightness';

jest.mock('@adrianso/react-native-device-brightness');

let brightness;
let screenLevel;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  screenLevel = 0.3;
  getBrightnessLevel.mockImplementation(async () => screenLevel);
  setBrightnessLevel.mockImplementation(async level => {
    screenLevel = level;
  });
  brightness = createBrightness();
});

it('raises the level to the maximum', async () => {
  await brightness.maximize();

  expect(screenLevel).toBe(1);
});

it.each([0, 0.3])('restores level %d on iOS', async level => {
  screenLevel = level;
  await brightness.maximize();

  await brightness.restore();

  expect(screenLevel).toBe(level);
});

it('returns control to the system on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await brightness.maximize();

  await brightness.restore();

  expect(screenLevel).toBe(-1);
});

it('keeps the first saved level when maximized twice', async () => {
  await brightness.maximize();
  await brightness.maximize();

  await brightness.restore();

  expect(screenLevel).toBe(0.3);
});

it('restores the level when restore is called before maximize resolves', async () => {
  await Promise.all([brightness.maximize(), brightness.restore()]);

  expect(screenLevel).toBe(0.3);
});

it('keeps a level that the user set after the last restore', async () => {
  await brightness.maximize();
  await brightness.restore();
  screenLevel = 0.6;

  await brightness.restore();

  expect(screenLevel).toBe(0.6);
});
