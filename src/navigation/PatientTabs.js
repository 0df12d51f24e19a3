import { useUnreadCount } from '../api/services/messages';
import ActivityLogScreen from '../screens/patient/ActivityLogScreen';
import AppointmentListScreen from '../screens/patient/AppointmentListScreen';
import MyProfileScreen from '../screens/patient/MyProfileScreen';
import PatientHomeScreen from '../screens/patient/PatientHomeScreen';
import { FloatingTabs, Tab } from './navigators';

const PatientTabs = () => {
  const unreadCount = useUnreadCount();

  return (
    <FloatingTabs>
      <Tab.Screen
        name="Home"
        component={PatientHomeScreen}
        options={{ icon: 'home-outline', selectedIcon: 'home' }}
      />
      <Tab.Screen
        name="Appointments"
        component={AppointmentListScreen}
        options={{
          icon: 'calendar-month-outline',
          selectedIcon: 'calendar-month',
        }}
      />
      <Tab.Screen
        name="Activity"
        component={ActivityLogScreen}
        options={{
          icon: 'bell-outline',
          selectedIcon: 'bell',
          tabBarBadge: unreadCount,
        }}
      />
      <Tab.Screen
        name="Profile"
        component={MyProfileScreen}
        options={{ icon: 'account-outline', selectedIcon: 'account' }}
      />
    </FloatingTabs>
  );
};

export default PatientTabs;
