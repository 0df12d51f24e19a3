import useSessionUserSync from '../session/useSessionUserSync';
import { ScreenStack, Stack } from './navigators';
import PatientTabs from './PatientTabs';

const PatientNavigator = () => {
  useSessionUserSync();

  return (
    <ScreenStack>
      <Stack.Screen name="Tabs" component={PatientTabs} />
    </ScreenStack>
  );
};

export default PatientNavigator;
