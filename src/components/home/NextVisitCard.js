import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import { preventTimeBreak } from '../../utils/lineBreaks';
import { formatCountdown, hasArrivedOnOtherDay } from '../../utils/nextVisit';
import AppointmentStatusBadge from '../appointments/AppointmentStatusBadge';
import VisitMainButton from '../appointments/VisitMainButton';
import VisitProgress from '../appointments/VisitProgress';
import VisitProvider from '../appointments/VisitProvider';
import { Card, Chip, Column, Notice, Row, ThemedText, Touchable } from '../ui';

// These statuses have no main button, so the card says what comes next.
const NOTICES_BY_STATUS = {
  Requested: { icon: 'bell-outline', key: 'nextVisit.requestedMessage' },
  Confirmed: {
    icon: 'clipboard-clock-outline',
    key: 'nextVisit.confirmedMessage',
  },
  Arrived: { icon: 'check-circle-outline', key: 'nextVisit.arrivedMessage' },
};

const OTHER_DAY_ARRIVAL_NOTICE = {
  icon: 'alert-outline',
  key: 'nextVisit.otherDayArrivalMessage',
};

const NextVisitCard = ({ appointment, now }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const clinicTime = useClinicTime();
  const { id: appointmentId, status, scheduledAt } = appointment;
  const notice = hasArrivedOnOtherDay(appointment, clinicTime)
    ? OTHER_DAY_ARRIVAL_NOTICE
    : NOTICES_BY_STATUS[status];

  return (
    <Card variant="hero">
      <Touchable
        accessibilityHint={t('nextVisit.openHint')}
        onPress={() => navigation.navigate('Visit', { appointmentId })}
      >
        <Row wrap gap="xxs" justify="space-between">
          <ThemedText weight="semibold" tone="accent">
            {t('nextVisit.title')}
          </ThemedText>
          {scheduledAt && status !== 'Arrived' ? (
            <Chip
              icon="clock-outline"
              tone="surface"
              label={formatCountdown(scheduledAt, now, clinicTime)}
            />
          ) : (
            <AppointmentStatusBadge status={status} />
          )}
        </Row>
        <Column gap="sm">
          <ThemedText variant="title">
            {scheduledAt
              ? preventTimeBreak(clinicTime.formatVisitTime(scheduledAt))
              : t('appointments:visit.awaitingTime')}
          </ThemedText>
          <VisitProvider appointment={appointment} />
        </Column>
      </Touchable>
      <VisitProgress status={status} />
      <VisitMainButton appointment={appointment} />
      {notice && (
        <Notice tone="surface" icon={notice.icon} message={t(notice.key)} />
      )}
    </Card>
  );
};

export default NextVisitCard;
