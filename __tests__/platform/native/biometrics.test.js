import ReactNativeBiometrics from 'react-native-biometrics';
import { biometrics } from '../../../src/platform/native/biometrics';

const PROMPT = { title: 'Unlock CheckAhead', cancelLabel: 'Not now' };

const isSensorAvailable = jest.spyOn(
  ReactNativeBiometrics.prototype,
  'isSensorAvailable',
);
const simplePrompt = jest.spyOn(
  ReactNativeBiometrics.prototype,
  'simplePrompt',
);

it.each([true, false])('reports availability %s', async available => {
  isSensorAvailable.mockResolvedValue({ available });

  expect(await biometrics.checkAvailability()).toBe(available);
});

it('shows the given texts in the prompt', async () => {
  simplePrompt.mockResolvedValue({ success: true });

  await biometrics.authenticate(PROMPT);

  expect(simplePrompt).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock CheckAhead',
    cancelButtonText: 'Not now',
  });
});

it.each([true, false])('resolves to the prompt result %s', async success => {
  simplePrompt.mockResolvedValue({ success });

  expect(await biometrics.authenticate(PROMPT)).toBe(success);
});

it('resolves to false after a lockout', async () => {
  simplePrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await biometrics.authenticate(PROMPT)).toBe(false);
});
