import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Row } from '../ui';

const NOTCH_SIZE = 24;
const DASH_COUNT = 24;

/** A dashed line between two notches in `notchColor`, the colour behind the ticket. */
const TicketPerforation = ({ notchColor }) => {
  const styles = useStyles();
  const notch = (
    <View style={[styles.notch, { backgroundColor: notchColor }]} />
  );

  return (
    <Row gap="field" style={styles.perforation}>
      {notch}
      {Array.from({ length: DASH_COUNT }, (_, index) => (
        <View key={index} style={styles.dash} />
      ))}
      {notch}
    </Row>
  );
};

const useStyles = createThemedStyles(colors => ({
  perforation: {
    marginHorizontal: -NOTCH_SIZE / 2,
    marginVertical: -spacing.sm,
  },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: radii.round },
  dash: { flex: 1, height: 2, backgroundColor: colors.separatorLine },
}));

export default TicketPerforation;
