import useClinicTime from '../../hooks/useClinicTime';
import { formatTimeOffDates, formatTimeOffHours } from '../../utils/timeOff';
import DetailLine from '../frontDesk/DetailLine';
import { Card, Column, Decoration, IconTile, Row, ThemedText } from '../ui';

const TimeOffHero = ({ timeOff }) => {
  const { formatRelativeDate } = useClinicTime();

  return (
    <Card variant="hero">
      <Row gap="md">
        <Decoration>
          <IconTile icon="calendar-remove-outline" tone="surface" />
        </Decoration>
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
