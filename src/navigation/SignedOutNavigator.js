import RedeemAccessCodeScreen from '../screens/auth/RedeemAccessCodeScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SignUpScreen from '../screens/auth/SignUpScreen';
import { ScreenStack, Stack } from './navigators';

const SignedOutNavigator = () => (
  <ScreenStack>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="RedeemAccessCode" component={RedeemAccessCodeScreen} />
  </ScreenStack>
);

export default SignedOutNavigator;
