import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Row from './Row';
import ThemedText from './ThemedText';

/** The label above a group of cards. */
const SectionTitle = ({ title, action }) => (
  <Row justify="space-between" style={[styles.row, !action && styles.padded]}>
    <ThemedText role="heading" weight="semibold" color="textSubtle">
      {title}
    </ThemedText>
    {action}
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xxs },
  padded: { paddingTop: spacing.xs },
});

export default SectionTitle;
