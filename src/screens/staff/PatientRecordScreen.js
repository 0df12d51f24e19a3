import { useTranslation } from 'react-i18next';
import { usePatientQuery } from '../../api/services/patients';
import { QueryContent } from '../../components/feedback';
import { Screen, StackHeader, TwoColumns } from '../../components/layout';
import PatientHero from '../../components/patients/PatientHero';
import PatientHistoryCard from '../../components/patients/PatientHistoryCard';
import UpcomingVisits from '../../components/patients/UpcomingVisits';
import ProfileSections from '../../components/submission/ProfileSections';
import { Button, IconButton } from '../../components/ui';

const PatientRecordScreen = ({ navigation, route }) => {
  const { t } = useTranslation('patients');
  const { patientId } = route.params;
  const query = usePatientQuery(patientId);

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <StackHeader
          title={t('record.title')}
          action={
            query.data && (
              <IconButton
                icon="pencil-outline"
                label={t('edit.title')}
                onPress={() =>
                  navigation.navigate('EditPatient', { patientId })
                }
              />
            )
          }
        />
      }
      footer={
        query.data && (
          <Button
            label={t('record.book')}
            icon="calendar-plus"
            onPress={() => navigation.navigate('BookVisit', { patientId })}
          />
        )
      }
    >
      <QueryContent query={query}>
        {patient => (
          <TwoColumns
            primary={
              <>
                <PatientHero patient={patient} />
                <UpcomingVisits patientId={patientId} />
                <PatientHistoryCard patientId={patientId} />
              </>
            }
            secondary={<ProfileSections profile={patient} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
};

export default PatientRecordScreen;
