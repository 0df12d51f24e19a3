import { useTranslation } from 'react-i18next';
import { usePatientQuery } from '../../api/services/patients';
import useClinicTime from '../../hooks/useClinicTime';
import { QueryContent } from '../feedback';
import PatientSummary from '../frontDesk/PatientSummary';
import { Button, Card, SkeletonCards, ThemedText } from '../ui';
import DeliveryNotice from './DeliveryNotice';

/** `appointment` is the visit that the message is about. `onChange` adds a Change button. */
const RecipientCard = ({ patientId, appointment, onChange }) => {
  const { t } = useTranslation('compose');
  const { formatVisitTime } = useClinicTime();
  const query = usePatientQuery(patientId);

  const changeButton = onChange && (
    <Button
      label={t('change')}
      aria-label={t('changeRecipient')}
      variant="text"
      size="inline"
      onPress={onChange}
    />
  );

  return (
    <QueryContent query={query} skeleton={<SkeletonCards count={1} />}>
      {patient => (
        <>
          <Card variant="hero">
            <PatientSummary
              patient={patient}
              avatarTone="surface"
              trailing={changeButton}
            >
              {appointment && (
                <ThemedText variant="small" weight="semibold">
                  {appointment.scheduledAt
                    ? t('aboutVisit', {
                        time: formatVisitTime(appointment.scheduledAt),
                      })
                    : t('aboutRequest')}
                </ThemedText>
              )}
            </PatientSummary>
          </Card>
          <DeliveryNotice patient={patient} />
        </>
      )}
    </QueryContent>
  );
};

export default RecipientCard;
