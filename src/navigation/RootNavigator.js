import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { usePlatform } from '../platform/PlatformContext';
import { useSessionUser } from '../store/sessionStore';
import { useTheme } from '../theme';
import KioskNavigator from './KioskNavigator';
import PatientNavigator from './PatientNavigator';
import SignedOutNavigator from './SignedOutNavigator';
import StaffNavigator from './StaffNavigator';

const NAVIGATORS_BY_ROLE = {
  patient: PatientNavigator,
  staff: StaffNavigator,
  kiosk: KioskNavigator,
};

const RootNavigator = () => {
  const { colors, isDark } = useTheme();
  const { splash } = usePlatform();
  const user = useSessionUser();
  const Navigator = user ? NAVIGATORS_BY_ROLE[user.role] : SignedOutNavigator;
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.screenBackground },
  };

  return (
    <NavigationContainer theme={navigationTheme} onReady={() => splash.hide()}>
      <Navigator />
    </NavigationContainer>
  );
};

export default RootNavigator;
