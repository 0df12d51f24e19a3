import SignInScreen from '../screens/auth/SignInScreen';
import { ScreenStack, Stack } from './navigators';

const SignedOutNavigator = () => (
  <ScreenStack>
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </ScreenStack>
);

export default SignedOutNavigator;
