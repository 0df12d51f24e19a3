import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import { calculateAge } from '../../utils/calendarDate';
import DetailLine from '../frontDesk/DetailLine';
import PatientSummary from '../frontDesk/PatientSummary';
import VisitChips from '../frontDesk/VisitChips';
import { Card, Column, Icon, ThemedText } from '../ui';

/** The patient, time, status and flags of a visit. It opens the patient's page. */
const StaffVisitHero = ({ appointment }) => {
  const { t } = useTranslation('frontDesk');
  const navigation = useNavigation();
  const { formatVisitTime, getCalendarDate } = useClinicTime();
  const { patient, provider, location, scheduledAt, status } = appointment;

  return (
    <Card
      variant="hero"
      accessibilityHint={t('visit.openPatientHint')}
      onPress={() => navigation.navigate('Patient', { patientId: patient.id })}
    >
      <PatientSummary
        patient={patient}
        avatarTone="surface"
        detail={t('age', {
          count: calculateAge(patient.dob, getCalendarDate()),
        })}
        trailing={<Icon name="chevron-right" size={24} tone="accent" />}
      />
      <Column>
        <ThemedText weight="semibold">
          {scheduledAt
            ? formatVisitTime(scheduledAt)
            : t(
                status === 'Requested'
                  ? 'appointments:visit.awaitingTime'
                  : 'appointments:visit.neverBooked',
              )}
        </ThemedText>
        <DetailLine parts={[provider.displayName, location.name]} />
      </Column>
      <VisitChips appointment={appointment} />
    </Card>
  );
};

export default StaffVisitHero;
