import useLiveUpdates from '../api/useLiveUpdates';
import AccountScreen from '../screens/account/AccountScreen';
import ChangePasswordScreen from '../screens/account/ChangePasswordScreen';
import SubmissionScreen from '../screens/precheckin/SubmissionScreen';
import StaffScanScreen from '../screens/staff/StaffScanScreen';
import StaffVisitScreen from '../screens/staff/StaffVisitScreen';
import VisitTimeScreen from '../screens/staff/VisitTimeScreen';
import useSessionUserSync from '../session/useSessionUserSync';
import { ScreenStack, Stack } from './navigators';
import StaffTabs from './StaffTabs';

const StaffNavigator = () => {
  useSessionUserSync();
  useLiveUpdates();

  return (
    <ScreenStack>
      <Stack.Screen name="Tabs" component={StaffTabs} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="StaffVisit" component={StaffVisitScreen} />
      <Stack.Screen name="VisitTime" component={VisitTimeScreen} />
      <Stack.Screen name="Submission" component={SubmissionScreen} />
      <Stack.Screen name="StaffScan" component={StaffScanScreen} />
    </ScreenStack>
  );
};

export default StaffNavigator;
