import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import TabBarSpaceContext from '../components/layout/TabBarSpaceContext';
import useReducedMotion from '../hooks/useReducedMotion';
import { sizes, spacing } from '../theme';
import FloatingTabBar from './FloatingTabBar';

export const Stack = createNativeStackNavigator();
export const Tab = createBottomTabNavigator();

const renderTabBar = props => <FloatingTabBar {...props} />;

/** A stack whose screens draw their own headers. Its children are Stack.Screen elements. */
export const ScreenStack = props => {
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation }}
      {...props}
    />
  );
};

/**
 * Tabs under the floating tab bar. Its children are Tab.Screen elements with the options `icon`,
 * `selectedIcon` and `tabBarBadge`.
 */
export const FloatingTabs = props => (
  <TabBarSpaceContext value={sizes.tabBar + spacing.md}>
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
      {...props}
    />
  </TabBarSpaceContext>
);
