import useClinicTime from '../../hooks/useClinicTime';
import { formatTimeOffDates, formatTimeOffHours } from '../../utils/timeOff';
import DetailLine from '../frontDesk/DetailLine';
import { Card, Column, IconTile, Row, ThemedText } from '../ui';

const TimeOffHero = ({ timeOff }) => {
  const { formatRelativeDate } = useClinicTime();

  return (
    <Card variant="hero">
      <Row gap="md">
        <IconTile icon="calendar-remove-outline" tone="surface" />
        <Column fill>
          <ThemedText variant="heading" weight="bold">
            {formatTimeOffDates(timeOff, formatRelativeDate)}
          </ThemedText>
          <DetailLine parts={[formatTimeOffHours(timeOff), timeOff.note]} />
        </Column>
      </Row>
    </Card>
  );
};

export default TimeOffHero;
