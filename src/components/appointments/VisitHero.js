import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import { getDisplayStatus, getScope } from '../../utils/appointments';
import { preventTimeBreak } from '../../utils/lineBreaks';
import { Card, Column, Row, ThemedText } from '../ui';
import AppointmentStatusBadge from './AppointmentStatusBadge';
import VisitMainButton from './VisitMainButton';
import VisitProgress from './VisitProgress';
import VisitProvider from './VisitProvider';

const VisitHero = ({ appointment }) => {
  const { t } = useTranslation('appointments');
  const { formatVisitTime } = useClinicTime();
  const { status, scheduledAt } = appointment;
  const isUpcoming = getScope(appointment) === 'upcoming';
  const unbookedTitle = t(
    isUpcoming ? 'visit.awaitingTime' : 'visit.neverBooked',
  );

  return (
    <Card variant="hero" gap="lg">
      <Column gap="sm">
        <Row>
          <AppointmentStatusBadge status={getDisplayStatus(appointment)} />
        </Row>
        <ThemedText role="heading" variant="title">
          {scheduledAt
            ? preventTimeBreak(formatVisitTime(scheduledAt))
            : unbookedTitle}
        </ThemedText>
        <VisitProvider appointment={appointment} />
      </Column>
      {isUpcoming && <VisitProgress status={status} />}
      <VisitMainButton appointment={appointment} />
    </Card>
  );
};

export default VisitHero;
