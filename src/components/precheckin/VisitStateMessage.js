import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getDisplayStatus } from '../../utils/appointments';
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

/** Says why `appointment` has no pre check-in or no barcode now, and offers the next step. */
const VisitStateMessage = ({ appointment }) => {
  const { t } = useTranslation('precheckin', { keyPrefix: 'unavailable' });
  const navigation = useNavigation();
  const status = getDisplayStatus(appointment);
  const { icon, tone, route = 'Visit' } = STATES[status];

  return (
    <StateMessage
      icon={icon}
      tone={tone}
      title={t(`${status}.title`)}
      message={t(`${status}.message`)}
      action={{
        label: t(`actions.${route}`),
        variant: 'primary',
        onPress: () =>
          navigation.popTo(route, { appointmentId: appointment.id }),
      }}
    />
  );
};

export default VisitStateMessage;
