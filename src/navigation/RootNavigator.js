import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import useReadTimeoutToast from '../api/useReadTimeoutToast';
import useServerRecovery from '../api/useServerRecovery';
import { usePlatform } from '../platform/PlatformContext';
import { useSessionStore } from '../store/sessionStore';
import { useTheme } from '../theme';
import KioskNavigator from './KioskNavigator';
import OnboardingNavigator from './OnboardingNavigator';
import PatientNavigator from './PatientNavigator';
import SignedOutNavigator from './SignedOutNavigator';
import StaffNavigator from './StaffNavigator';

const NAVIGATORS_BY_ROLE = {
  patient: PatientNavigator,
  staff: StaffNavigator,
  kiosk: KioskNavigator,
};

const selectNavigator = ({ session }) => {
  if (!session) {
    return SignedOutNavigator;
  }
  return session.isPushPromptPending
    ? OnboardingNavigator
    : NAVIGATORS_BY_ROLE[session.user.role];
};

const RootNavigator = () => {
  const { colors, isDark } = useTheme();
  const { splash } = usePlatform();
  const Navigator = useSessionStore(selectNavigator);
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.screenBackground },
  };
  useReadTimeoutToast();
  useServerRecovery();

  return (
    <NavigationContainer theme={navigationTheme} onReady={() => splash.hide()}>
      <Navigator />
    </NavigationContainer>
  );
};

export default RootNavigator;
