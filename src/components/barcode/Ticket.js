import { View, useWindowDimensions } from 'react-native';
import { useSessionUser } from '../../store/sessionStore';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Logo, Row, ThemedText } from '../ui';
import TicketArrival from './TicketArrival';
import TicketCode from './TicketCode';
import TicketDetails from './TicketDetails';
import TicketPerforation from './TicketPerforation';

/** On a shorter screen, or with larger text, the code comes first so that it needs no scrolling. */
const MIN_HEIGHT_FOR_DETAILS_FIRST = 740;

const Ticket = ({ appointment, notchColor }) => {
  const styles = useStyles();
  const patient = useSessionUser();
  const { height, fontScale } = useWindowDimensions();
  const isCodeFirst = height / fontScale < MIN_HEIGHT_FOR_DETAILS_FIRST;

  return (
    <View style={styles.ticket}>
      <Row gap="md" style={styles.clinic}>
        <Logo size={32} />
        <ThemedText weight="semibold">{patient.orgName}</ThemedText>
      </Row>
      <View style={isCodeFirst && styles.reversed}>
        <TicketDetails appointment={appointment} patient={patient} />
        <TicketPerforation notchColor={notchColor} />
        {appointment.status === 'Arrived' ? (
          <TicketArrival arrivedAt={appointment.arrivedAt} />
        ) : (
          <TicketCode token={appointment.checkinToken.token} />
        )}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  ticket: { borderRadius: radii.hero, backgroundColor: colors.cardBackground },
  clinic: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.accentBackground,
  },
  reversed: { flexDirection: 'column-reverse' },
}));

export default Ticket;
