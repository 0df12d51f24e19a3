import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useExternalLinks from '../../hooks/useExternalLinks';
import { formatAddress } from '../../utils/address';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { ListCard, ListRow } from '../ui';

const VisitDetailsCard = ({ appointment }) => {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { callPhone } = useExternalLinks();
  const { id: appointmentId, location, reason, precheckinAt } = appointment;

  return (
    <ListCard>
      {precheckinAt && (
        <ListRow
          icon="clipboard-check-outline"
          tone="success"
          title={t('visit.submission')}
          subtitle={t('visit.submissionHint')}
          onPress={() => navigation.navigate('Submission', { appointmentId })}
        />
      )}
      <ListRow
        icon="text-box-outline"
        overline={t('visit.reason')}
        title={reason}
      />
      <ListRow
        icon="map-marker-outline"
        title={location.name}
        subtitle={formatAddress(location)}
        onPress={() => navigation.navigate('Directions', { location })}
      />
      <ListRow
        icon="phone-outline"
        overline={t('visit.phone')}
        title={formatPhoneNumber(location.phone)}
        onPress={() => callPhone(location.phone)}
      />
    </ListCard>
  );
};

export default VisitDetailsCard;
