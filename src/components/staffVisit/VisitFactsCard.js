import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import useExternalLinks from '../../hooks/useExternalLinks';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { ListCard, ListRow } from '../ui';

const VisitFactsCard = ({ appointment }) => {
  const { t } = useTranslation('frontDesk');
  const navigation = useNavigation();
  const { formatVisitTime } = useClinicTime();
  const { callPhone } = useExternalLinks();
  const { id, patient, reason, declineReason, arrivedAt, precheckinAt } =
    appointment;

  return (
    <ListCard>
      <ListRow
        icon="text-box-outline"
        overline={t('appointments:visit.reason')}
        title={reason}
      />
      {Boolean(declineReason) && (
        <ListRow
          icon="close-circle-outline"
          tone="danger"
          overline={t('visit.declineReason')}
          title={declineReason}
        />
      )}
      {arrivedAt && (
        <ListRow
          icon="map-marker-check-outline"
          tone="success"
          overline={t('visit.arrivedAt')}
          title={formatVisitTime(arrivedAt)}
        />
      )}
      {precheckinAt && (
        <ListRow
          icon="clipboard-check-outline"
          tone="success"
          overline={t('visit.submission')}
          title={formatVisitTime(precheckinAt)}
          onPress={() =>
            navigation.navigate('Submission', { appointmentId: id })
          }
        />
      )}
      {Boolean(patient.phone) && (
        <ListRow
          icon="phone-outline"
          overline={t('visit.patientPhone')}
          title={formatPhoneNumber(patient.phone)}
          subtitle={!appointment.hasAccount && t('visit.noApp')}
          onPress={() => callPhone(patient.phone)}
        />
      )}
    </ListCard>
  );
};

export default VisitFactsCard;
