import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { Card, Icon, IconTile, Row, ThemedText } from '../ui';
import LocationAddress from './LocationAddress';

/** Replaces the map for a location that has no bundled tiles. */
const AddressCard = ({ location }) => {
  const styles = useStyles();
  return (
    <Card variant="hero" gap="xl" style={styles.card}>
      <View style={styles.ring}>
        <View style={[styles.ring, styles.innerRing]}>
          <IconTile isRound icon="hospital-marker" tone="filled" size={96} />
        </View>
      </View>
      <LocationAddress location={location} align="center" />
      <Row style={styles.phone}>
        <Icon name="phone-outline" size={20} tone="accent" />
        <ThemedText selectable weight="medium">
          {formatPhoneNumber(location.phone)}
        </ThemedText>
      </Row>
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  ring: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.accentLine,
  },
  innerRing: { padding: spacing.lg, backgroundColor: colors.cardBackground },
  phone: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.cardBackground,
  },
}));

export default AddressCard;
