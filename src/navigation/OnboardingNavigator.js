import NotificationPermissionScreen from '../screens/patient/NotificationPermissionScreen';
import { ScreenStack, Stack } from './navigators';

const OnboardingNavigator = () => (
  <ScreenStack>
    <Stack.Screen
      name="NotificationPermission"
      component={NotificationPermissionScreen}
    />
  </ScreenStack>
);

export default OnboardingNavigator;
