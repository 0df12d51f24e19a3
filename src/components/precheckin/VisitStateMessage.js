import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../ui';

const STATES = {
  Requested: { icon: 'clock-outline', tone: 'Requested' },
  Confirmed: { icon: 'calendar-clock', tone: 'Confirmed' },
  PreCheckinReady: { icon: 'clipboard-edit-outline', route: 'Precheckin' },
  PreCheckedIn: { icon: 'qrcode', tone: 'success', route: 'Barcode' },
  Arrived: { icon: 'map-marker-check', tone: 'success' },
  Cancelled: { icon: 'calendar-remove', tone: 'Cancelled' },
  Declined: { icon: 'close-circle-outline', tone: 'Declined' },
  NoShow: { icon: 'account-cancel-outline', tone: 'NoShow' },
  Expired: { icon: 'clock-alert-outline', tone: 'Cancelled' },
};
const EXPIRING_STATUSES = ['Confirmed', 'PreCheckinReady', 'PreCheckedIn'];

/** Says why `appointment` has no pre check-in or no barcode now, and offers the next step. */
const VisitStateMessage = ({ appointment }) => {
  const { t } = useTranslation('precheckin', { keyPrefix: 'unavailable' });
  const navigation = useNavigation();
  const { id: appointmentId, status, isClosed } = appointment;
  const stateName =
    isClosed && EXPIRING_STATUSES.includes(status) ? 'Expired' : status;
  const { icon, tone, route = 'Visit' } = STATES[stateName];

  return (
    <StateMessage
      icon={icon}
      tone={tone}
      title={t(`${stateName}.title`)}
      message={t(`${stateName}.message`)}
      action={{
        label: t(`actions.${route}`),
        variant: 'primary',
        onPress: () => navigation.popTo(route, { appointmentId }),
      }}
    />
  );
};

export default VisitStateMessage;
