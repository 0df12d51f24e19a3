import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Row from './Row';
import ThemedText from './ThemedText';

/** Shows `value` as text, or `children`, beside `label`, or under it when both do not fit. */
const KeyValueRow = ({ label, value, children }) => (
  <Row wrap justify="space-between" style={styles.row}>
    <ThemedText color="textSubtle">{label}</ThemedText>
    {children ?? (
      <ThemedText selectable weight="semibold">
        {value}
      </ThemedText>
    )}
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingVertical: 10, rowGap: spacing.xxs, columnGap: spacing.lg },
});

export default KeyValueRow;
