import DirectionsScreen from '../screens/patient/DirectionsScreen';
import RequestVisitScreen from '../screens/patient/RequestVisitScreen';
import VisitScreen from '../screens/patient/VisitScreen';
import useSessionUserSync from '../session/useSessionUserSync';
import { ScreenStack, Stack } from './navigators';
import PatientTabs from './PatientTabs';

const PatientNavigator = () => {
  useSessionUserSync();

  return (
    <ScreenStack>
      <Stack.Screen name="Tabs" component={PatientTabs} />
      <Stack.Screen name="Visit" component={VisitScreen} />
      <Stack.Screen name="RequestVisit" component={RequestVisitScreen} />
      <Stack.Screen name="Directions" component={DirectionsScreen} />
    </ScreenStack>
  );
};

export default PatientNavigator;
