import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createFakeDevice } from '../../dev/fakes/device';
import QueryProvider from '../../src/api/QueryProvider';
import { ToastHost } from '../../src/components/ui';
import { ScreenStack, Stack } from '../../src/navigation/navigators';
import { PlatformContext } from '../../src/platform/PlatformContext';
import { generateEncryptionKey } from '../../src/session/encryptedStorage';
import { setSession } from '../../src/store/sessionStore';
import { mockApi } from './mockApi';
import { PATIENT_USER } from './users';

/**
 * Renders `Screen` as the only route, signed in as `user` unless that is null. Returns the fake
 * `device`, the `sendRequest` spy, and `onNavigate`, a spy on each action that leaves the screen.
 */
export const renderScreen = async (
  Screen,
  {
    user = PATIENT_USER,
    params,
    responses = {},
    deviceState,
    deviceTimeZone = PATIENT_USER.timezone,
  } = {},
) => {
  const device = createFakeDevice({
    initialState: deviceState,
    timeZone: deviceTimeZone,
  });
  const sendRequest = mockApi(responses);
  const onNavigate = jest.fn();
  setSession(
    user && { token: 'token', user, encryptionKey: generateEncryptionKey() },
  );

  await render(
    <PlatformContext value={device.platform}>
      <GestureHandlerRootView>
        <QueryProvider>
          <NavigationContainer onUnhandledAction={onNavigate}>
            <ScreenStack>
              <Stack.Screen
                name="ScreenUnderTest"
                component={Screen}
                initialParams={params}
              />
            </ScreenStack>
          </NavigationContainer>
        </QueryProvider>
        <ToastHost />
      </GestureHandlerRootView>
    </PlatformContext>,
  );
  return { device, sendRequest, onNavigate };
};
