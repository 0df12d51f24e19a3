import useLiveUpdates from '../api/useLiveUpdates';
import AccountScreen from '../screens/account/AccountScreen';
import ChangePasswordScreen from '../screens/account/ChangePasswordScreen';
import ConsentFormEditorScreen from '../screens/forms/ConsentFormEditorScreen';
import FormDetailScreen from '../screens/forms/FormDetailScreen';
import FormPreviewScreen from '../screens/forms/FormPreviewScreen';
import QuestionnaireEditorScreen from '../screens/forms/QuestionnaireEditorScreen';
import QuestionnaireImportScreen from '../screens/forms/QuestionnaireImportScreen';
import SubmissionScreen from '../screens/precheckin/SubmissionScreen';
import AddTimeOffScreen from '../screens/staff/AddTimeOffScreen';
import BookVisitScreen from '../screens/staff/BookVisitScreen';
import ChoosePatientScreen from '../screens/staff/ChoosePatientScreen';
import ComposeScreen from '../screens/staff/ComposeScreen';
import EditLocationScreen from '../screens/staff/EditLocationScreen';
import EditPatientScreen from '../screens/staff/EditPatientScreen';
import EditProviderScreen from '../screens/staff/EditProviderScreen';
import KioskListScreen from '../screens/staff/KioskListScreen';
import LocationListScreen from '../screens/staff/LocationListScreen';
import PatientAuditLogScreen from '../screens/staff/PatientAuditLogScreen';
import PatientMessagesScreen from '../screens/staff/PatientMessagesScreen';
import PatientRecordScreen from '../screens/staff/PatientRecordScreen';
import PatientVisitsScreen from '../screens/staff/PatientVisitsScreen';
import ProviderListScreen from '../screens/staff/ProviderListScreen';
import ProviderScheduleScreen from '../screens/staff/ProviderScheduleScreen';
import RegisterPatientScreen from '../screens/staff/RegisterPatientScreen';
import StaffScanScreen from '../screens/staff/StaffScanScreen';
import StaffVisitScreen from '../screens/staff/StaffVisitScreen';
import TimeOffScreen from '../screens/staff/TimeOffScreen';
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
      <Stack.Screen name="ChoosePatient" component={ChoosePatientScreen} />
      <Stack.Screen name="BookVisit" component={BookVisitScreen} />
      <Stack.Screen name="Submission" component={SubmissionScreen} />
      <Stack.Screen name="Compose" component={ComposeScreen} />
      <Stack.Screen name="StaffScan" component={StaffScanScreen} />
      <Stack.Screen name="RegisterPatient" component={RegisterPatientScreen} />
      <Stack.Screen name="Patient" component={PatientRecordScreen} />
      <Stack.Screen name="EditPatient" component={EditPatientScreen} />
      <Stack.Screen name="PatientVisits" component={PatientVisitsScreen} />
      <Stack.Screen name="PatientMessages" component={PatientMessagesScreen} />
      <Stack.Screen name="PatientAuditLog" component={PatientAuditLogScreen} />
      <Stack.Screen name="Kiosks" component={KioskListScreen} />
      <Stack.Screen name="Locations" component={LocationListScreen} />
      <Stack.Screen name="EditLocation" component={EditLocationScreen} />
      <Stack.Screen name="Providers" component={ProviderListScreen} />
      <Stack.Screen
        name="ProviderSchedule"
        component={ProviderScheduleScreen}
      />
      <Stack.Screen name="EditProvider" component={EditProviderScreen} />
      <Stack.Screen name="AddTimeOff" component={AddTimeOffScreen} />
      <Stack.Screen name="TimeOff" component={TimeOffScreen} />
      <Stack.Screen
        name="ConsentFormEditor"
        component={ConsentFormEditorScreen}
      />
      <Stack.Screen name="FormDetail" component={FormDetailScreen} />
      <Stack.Screen name="FormPreview" component={FormPreviewScreen} />
      <Stack.Screen
        name="QuestionnaireEditor"
        component={QuestionnaireEditorScreen}
      />
      <Stack.Screen
        name="QuestionnaireImport"
        component={QuestionnaireImportScreen}
      />
    </ScreenStack>
  );
};

export default StaffNavigator;
