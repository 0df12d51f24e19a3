import useLiveUpdates from '../api/useLiveUpdates';
import PrecheckinDraftSync from '../components/precheckin/PrecheckinDraftSync';
import usePushNotifications from '../notifications/usePushNotifications';
import AccountScreen from '../screens/account/AccountScreen';
import ChangePasswordScreen from '../screens/account/ChangePasswordScreen';
import DeleteAccountScreen from '../screens/account/DeleteAccountScreen';
import LinkClinicScreen from '../screens/account/LinkClinicScreen';
import MergeRecordScreen from '../screens/account/MergeRecordScreen';
import DirectionsScreen from '../screens/patient/DirectionsScreen';
import MessageScreen from '../screens/patient/MessageScreen';
import RequestVisitScreen from '../screens/patient/RequestVisitScreen';
import UnlinkedHomeScreen from '../screens/patient/UnlinkedHomeScreen';
import VisitScreen from '../screens/patient/VisitScreen';
import BarcodeScreen from '../screens/precheckin/BarcodeScreen';
import PrecheckinScreen from '../screens/precheckin/PrecheckinScreen';
import SubmissionScreen from '../screens/precheckin/SubmissionScreen';
import useSessionUserSync from '../session/useSessionUserSync';
import { useSessionUser } from '../store/sessionStore';
import { ScreenStack, Stack } from './navigators';
import PatientTabs from './PatientTabs';

const PatientNavigator = () => {
  const isLinked = Boolean(useSessionUser().orgId);
  useSessionUserSync();
  useLiveUpdates();
  usePushNotifications();

  return (
    <>
      <PrecheckinDraftSync />
      <ScreenStack>
        <Stack.Screen
          name="Tabs"
          component={isLinked ? PatientTabs : UnlinkedHomeScreen}
        />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="LinkClinic" component={LinkClinicScreen} />
        <Stack.Screen name="MergeRecord" component={MergeRecordScreen} />
        <Stack.Screen name="Visit" component={VisitScreen} />
        <Stack.Screen name="RequestVisit" component={RequestVisitScreen} />
        <Stack.Screen name="Directions" component={DirectionsScreen} />
        <Stack.Screen name="Message" component={MessageScreen} />
        <Stack.Screen name="Precheckin" component={PrecheckinScreen} />
        <Stack.Screen name="Barcode" component={BarcodeScreen} />
        <Stack.Screen name="Submission" component={SubmissionScreen} />
      </ScreenStack>
    </>
  );
};

export default PatientNavigator;
