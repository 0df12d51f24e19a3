import { useTranslation } from 'react-i18next';
import { listFlags } from '../../utils/frontDesk';
import AppointmentStatusBadge from '../appointments/AppointmentStatusBadge';
import { Chip, Row } from '../ui';
import useIsVisitToday from './useIsVisitToday';

const CHIP_PROPS_BY_FLAG = {
  declinedConsent: { icon: 'flag', tone: 'danger' },
  flaggedAnswer: { icon: 'alert-circle', tone: 'danger' },
  formsNotDone: { icon: 'clipboard-alert-outline', tone: 'warning' },
  otherDay: { icon: 'calendar-alert', tone: 'warning' },
  otherLocation: { icon: 'map-marker-alert-outline', tone: 'warning' },
};

/** The status of a visit, followed by its flags. */
const VisitChips = ({ appointment }) => {
  const { t } = useTranslation('frontDesk');
  const isToday = useIsVisitToday(appointment);

  return (
    <Row wrap gap="field">
      <AppointmentStatusBadge status={appointment.status} />
      {listFlags(appointment, isToday).map(flag => (
        <Chip
          key={flag}
          label={t(`flags.${flag}`)}
          {...CHIP_PROPS_BY_FLAG[flag]}
        />
      ))}
    </Row>
  );
};

export default VisitChips;
