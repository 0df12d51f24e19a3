import useSessionUserSync from '../session/useSessionUserSync';
import { ScreenStack, Stack } from './navigators';
import StaffTabs from './StaffTabs';

const StaffNavigator = () => {
  useSessionUserSync();

  return (
    <ScreenStack>
      <Stack.Screen name="Tabs" component={StaffTabs} />
    </ScreenStack>
  );
};

export default StaffNavigator;
