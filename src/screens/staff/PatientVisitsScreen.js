import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaffAppointmentsQuery } from '../../api/services/staffAppointments';
import StaffVisitCard from '../../components/frontDesk/StaffVisitCard';
import { PagedList, Screen } from '../../components/layout';
import PatientHeader from '../../components/patients/PatientHeader';
import { SegmentedControl } from '../../components/ui';

const SCOPES = ['upcoming', 'past'];

const PatientVisitsScreen = ({ navigation, route }) => {
  const { t } = useTranslation('patients');
  const { patientId } = route.params;
  const [scope, setScope] = useState('upcoming');
  const query = useStaffAppointmentsQuery({ patientId, scope });

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <PatientHeader title={t('visits.title')} patientId={patientId} />
          <SegmentedControl
            segments={SCOPES.map(value => ({
              value,
              label: t(`visits.${value}.label`),
            }))}
            value={scope}
            onChange={setScope}
          />
        </>
      }
    >
      <PagedList
        key={scope}
        query={query}
        renderItem={({ item }) => (
          <StaffVisitCard appointment={item} variant="patient" />
        )}
        emptyMessage={{
          icon: 'calendar-blank-outline',
          title: t(`visits.${scope}.emptyTitle`),
          message: t(`visits.${scope}.emptyMessage`),
          action: {
            label: t('record.book'),
            icon: 'calendar-plus',
            onPress: () => navigation.navigate('BookVisit', { patientId }),
          },
        }}
      />
    </Screen>
  );
};

export default PatientVisitsScreen;
