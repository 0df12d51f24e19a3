import useClinicTime from '../../hooks/useClinicTime';
import { useSessionUser } from '../../store/sessionStore';
import { preventTimeBreak } from '../../utils/lineBreaks';
import VisitProvider from '../appointments/VisitProvider';
import { Card, Column, ThemedText } from '../ui';

const VisitSummaryCard = ({ appointment }) => {
  const { formatVisitTime } = useClinicTime();
  const clinicName = useSessionUser()?.orgName;

  return (
    <Card variant="hero">
      <Column gap="xxs">
        <ThemedText variant="small" weight="semibold" tone="accent">
          {clinicName}
        </ThemedText>
        <ThemedText variant="title">
          {preventTimeBreak(formatVisitTime(appointment.scheduledAt))}
        </ThemedText>
      </Column>
      <VisitProvider appointment={appointment} />
    </Card>
  );
};

export default VisitSummaryCard;
