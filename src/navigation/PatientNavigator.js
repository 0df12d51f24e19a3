import useLiveUpdates from '../api/useLiveUpdates';
import PrecheckinDraftSync from '../components/precheckin/PrecheckinDraftSync';
import usePushNotifications from '../notifications/usePushNotifications';
import DirectionsScreen from '../screens/patient/DirectionsScreen';
import MessageScreen from '../screens/patient/MessageScreen';
import RequestVisitScreen from '../screens/patient/RequestVisitScreen';
import VisitScreen from '../screens/patient/VisitScreen';
import BarcodeScreen from '../screens/precheckin/BarcodeScreen';
import PrecheckinScreen from '../screens/precheckin/PrecheckinScreen';
import SubmissionScreen from '../screens/precheckin/SubmissionScreen';
import useSessionUserSync from '../session/useSessionUserSync';
import { ScreenStack, Stack } from './navigators';
import PatientTabs from './PatientTabs';

const PatientNavigator = () => {
  useSessionUserSync();
  useLiveUpdates();
  usePushNotifications();

  return (
    <>
      <PrecheckinDraftSync />
      <ScreenStack>
        <Stack.Screen name="Tabs" component={PatientTabs} />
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
