import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppointmentsQuery } from '../../api/services/appointments';
import RefreshErrorNotice from '../../components/feedback/RefreshErrorNotice';
import ActivityWidget from '../../components/home/ActivityWidget';
import AppointmentsWidget from '../../components/home/AppointmentsWidget';
import ClinicName from '../../components/home/ClinicName';
import GreetingHeader from '../../components/home/GreetingHeader';
import NextVisitWidget from '../../components/home/NextVisitWidget';
import ProfileWidget from '../../components/home/ProfileWidget';
import { Screen } from '../../components/layout';
import PushPermissionBanner from '../../components/notifications/PushPermissionBanner';
import { EqualColumns } from '../../components/ui';
import useCurrentTime from '../../hooks/useCurrentTime';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import { findNextVisit } from '../../utils/nextVisit';

/** Its widgets' queries are persisted, so opening Home saves all that the patient needs offline. */
const PatientHomeScreen = () => {
  const { t } = useTranslation('home');
  const queryClient = useQueryClient();
  const now = useCurrentTime();
  const isNarrow = useIsNarrowLayout();
  const query = useAppointmentsQuery('upcoming');
  const nextVisit = findNextVisit(query.data?.items ?? [], now);
  const hasBarcode = nextVisit?.allowedActions.includes('showBarcode');

  return (
    <Screen
      header={<GreetingHeader now={now} showsClinicName={!isNarrow} />}
      offlineNotice={{
        updatedAt: query.dataUpdatedAt,
        detail: hasBarcode && t('barcodeWorksOffline'),
      }}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      {isNarrow && <ClinicName />}
      <RefreshErrorNotice query={query} />
      <NextVisitWidget query={query} appointment={nextVisit} now={now} />
      <PushPermissionBanner />
      <AppointmentsWidget query={query} nextVisit={nextVisit} />
      <EqualColumns minWidth={136} gap="md">
        <ProfileWidget />
        <ActivityWidget now={now} />
      </EqualColumns>
    </Screen>
  );
};

export default PatientHomeScreen;
