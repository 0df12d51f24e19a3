import { useTranslation } from 'react-i18next';
import { usePatientQuery } from '../../api/services/patients';
import useClinicTime from '../../hooks/useClinicTime';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import { QueryContent } from '../feedback';
import PatientSummary from '../frontDesk/PatientSummary';
import { Button, Card, SkeletonCards, ThemedText } from '../ui';
import DeliveryNotice from './DeliveryNotice';

/** `appointment` is the visit that the message is about. `onChange` adds a Change button. */
const RecipientCard = ({ patientId, appointment, onChange }) => {
  const { t } = useTranslation('compose');
  const { formatVisitTime } = useClinicTime();
  const isNarrow = useIsNarrowLayout();
  const query = usePatientQuery(patientId);

  const changeButton = onChange && (
    <Button
      label={t('change')}
      aria-label={t('changeRecipient')}
      variant={isNarrow ? 'outline' : 'text'}
      size={isNarrow ? 'compact' : 'inline'}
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
              trailing={!isNarrow && changeButton}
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
            {isNarrow && changeButton}
          </Card>
          <DeliveryNotice patient={patient} />
        </>
      )}
    </QueryContent>
  );
};

export default RecipientCard;
