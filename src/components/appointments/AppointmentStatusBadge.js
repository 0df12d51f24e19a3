import { useTranslation } from 'react-i18next';
import { Chip } from '../ui';

const ICONS_BY_STATUS = {
  Requested: 'clock-outline',
  Confirmed: 'calendar-check',
  PreCheckinReady: 'clipboard-edit-outline',
  PreCheckedIn: 'qrcode',
  Arrived: 'map-marker-check',
  NoShow: 'account-cancel-outline',
  Cancelled: 'calendar-remove',
  Declined: 'close-circle-outline',
  Expired: 'history',
};

const AppointmentStatusBadge = ({ status }) => {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`status.${status}`)}
      icon={ICONS_BY_STATUS[status]}
      tone={status}
    />
  );
};

export default AppointmentStatusBadge;
