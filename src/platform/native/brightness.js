import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';
import { Platform } from 'react-native';

const MAXIMUM_LEVEL = 1;
// Android overrides brightness per window; this level returns control to the system.
const ANDROID_SYSTEM_LEVEL = -1;

export const createBrightness = () => {
  let savedLevel = null;
  let lastOperation = Promise.resolve();

  // Operations run in call order, so `restore` cannot overtake the read in `maximize`.
  const enqueueOperation = operation => {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  };

  return {
    maximize: () =>
      enqueueOperation(async () => {
        savedLevel ??=
          Platform.OS === 'android'
            ? ANDROID_SYSTEM_LEVEL
            : await getBrightnessLevel();
        await setBrightnessLevel(MAXIMUM_LEVEL);
      }),

    restore: () =>
      enqueueOperation(async () => {
        if (savedLevel !== null) {
          await setBrightnessLevel(savedLevel);
          savedLevel = null;
        }
      }),
  };
};
