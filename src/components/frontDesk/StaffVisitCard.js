import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import useClinicTime from '../../hooks/useClinicTime';
import useIsWideLayout from '../../hooks/useIsWideLayout';
import { spacing } from '../../theme';
import { getStartTime } from '../../utils/appointments';
import { formatBirthDate } from '../../utils/calendarDate';
import { preventTimeBreak } from '../../utils/lineBreaks';
import { formatShortName } from '../../utils/names';
import DateTile from '../appointments/DateTile';
import { Card, Column, Decoration, Row, ThemedText, Touchable } from '../ui';
import DetailLine from './DetailLine';
import TimeTile from './TimeTile';
import VisitChips from './VisitChips';

const useCardText = (appointment, variant) => {
  const { formatVisitTime } = useClinicTime();
  const isWideLayout = useIsWideLayout();
  const { patient, provider, location } = appointment;
  const patientName = formatShortName(patient);
  const scheduleLine = [provider.displayName, location.name];

  if (variant === 'day') {
    const birthDate = formatBirthDate(patient.dob);
    return {
      title: patientName,
      lines: isWideLayout
        ? [[birthDate, ...scheduleLine]]
        : [[birthDate], [provider.displayName]],
    };
  }
  const visitTime = preventTimeBreak(
    formatVisitTime(getStartTime(appointment)),
  );
  return variant === 'patient'
    ? { title: visitTime, lines: [scheduleLine] }
    : { title: patientName, lines: [[visitTime], scheduleLine] };
};

/**
 * A visit in a staff list. It opens StaffVisit. `variant` is 'queue', 'day' for a list of one
 * date, or 'patient' for a list of one patient. `note` stands beside the title. `trailing` and
 * `footer` hold buttons.
 */
const StaffVisitCard = ({
  appointment,
  variant = 'queue',
  note,
  trailing,
  footer,
}) => {
  const navigation = useNavigation();
  const { title, lines } = useCardText(appointment, variant);
  const startTime = getStartTime(appointment);

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Touchable
          onPress={() =>
            navigation.navigate('StaffVisit', { appointmentId: appointment.id })
          }
          style={styles.summary}
        >
          {variant === 'day' ? (
            <TimeTile instant={startTime} />
          ) : (
            <Decoration>
              <DateTile instant={startTime} />
            </Decoration>
          )}
          <Column fill gap="field">
            <Column>
              <Row wrap justify="space-between" gap="xs">
                <ThemedText weight="semibold">{title}</ThemedText>
                {note}
              </Row>
              {lines.map((parts, index) => (
                <DetailLine key={index} parts={parts} />
              ))}
            </Column>
            <VisitChips appointment={appointment} />
          </Column>
        </Touchable>
        {trailing}
      </Row>
      {footer}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
  },
});

export default StaffVisitCard;
