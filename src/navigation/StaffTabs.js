import { useRequestCount } from '../api/services/staffAppointments';
import ClinicScreen from '../screens/staff/ClinicScreen';
import FormListScreen from '../screens/staff/FormListScreen';
import PatientSearchScreen from '../screens/staff/PatientSearchScreen';
import RequestQueueScreen from '../screens/staff/RequestQueueScreen';
import TodayScreen from '../screens/staff/TodayScreen';
import { FloatingTabs, Tab } from './navigators';

const StaffTabs = () => {
  const requestCount = useRequestCount();

  return (
    <FloatingTabs>
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={{
          icon: 'calendar-today-outline',
          selectedIcon: 'calendar-today',
        }}
      />
      <Tab.Screen
        name="Requests"
        component={RequestQueueScreen}
        options={{
          icon: 'inbox-arrow-down-outline',
          selectedIcon: 'inbox-arrow-down',
          tabBarBadge: requestCount,
        }}
      />
      <Tab.Screen
        name="Patients"
        component={PatientSearchScreen}
        options={{
          icon: 'account-multiple-outline',
          selectedIcon: 'account-multiple',
        }}
      />
      <Tab.Screen
        name="Forms"
        component={FormListScreen}
        options={{
          icon: 'file-document-outline',
          selectedIcon: 'file-document',
        }}
      />
      <Tab.Screen
        name="Clinic"
        component={ClinicScreen}
        options={{ icon: 'hospital-box-outline', selectedIcon: 'hospital-box' }}
      />
    </FloatingTabs>
  );
};

export default StaffTabs;
