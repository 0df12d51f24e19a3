import { act, screen } from '@testing-library/react-native';
import PrivacyProvider from '../../../src/components/privacy/PrivacyProvider';
import { ThemedText } from '../../../src/components/ui';
import {
  applyAppState,
  lockApp,
  setLockEnabled,
} from '../../../src/store/lockStore';
import { renderScreen } from '../../support/renderScreen';

const GuardedScreen = () => (
  <PrivacyProvider>
    <ThemedText>Private text</ThemedText>
  </PrivacyProvider>
);

/** Locks the app. Its biometric prompt stays open until `closePrompt(isVerified)`. */
const renderLockedApp = async () => {
  const { device } = await renderScreen(GuardedScreen);
  let resolvePrompt;
  const authenticate = jest
    .spyOn(device.platform.biometrics, 'authenticate')
    .mockImplementation(
      () =>
        new Promise(resolve => {
          resolvePrompt = resolve;
        }),
    );
  setLockEnabled(true);
  await act(lockApp);
  return {
    device,
    authenticate,
    closePrompt: isVerified => act(() => resolvePrompt(isVerified)),
  };
};

it('hides locked content from screen readers', async () => {
  await renderLockedApp();

  expect(screen.queryByText('Private text')).toBeNull();
});

it("consumes Android's Back button while locked", async () => {
  const { device } = await renderLockedApp();

  expect(device.pressBackButton()).toBe(true);
});

describe.each(['inactive', 'background'])(
  'with a prompt that reports the %s state',
  appState => {
    const answerPrompt = async (closePrompt, isVerified) => {
      await act(() => applyAppState(appState));
      await closePrompt(isVerified);
      await act(() => applyAppState('active'));
    };

    it('stays unlocked after a success', async () => {
      const { closePrompt } = await renderLockedApp();

      await answerPrompt(closePrompt, true);

      expect(screen.getByText('Private text')).toBeOnTheScreen();
    });

    it('does not prompt again after a cancellation', async () => {
      const { authenticate, closePrompt } = await renderLockedApp();

      await answerPrompt(closePrompt, false);

      expect(authenticate).toHaveBeenCalledTimes(1);
    });
  },
);
