import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Card from './Card';
import Column from './Column';
import Decoration from './Decoration';
import Icon from './Icon';
import Row from './Row';
import ThemedText from './ThemedText';

/** A list item that opens a record. It has one line for each non-empty string of `details`. */
const SummaryCard = ({ leading, title, details, chips, onPress }) => (
  <Card onPress={onPress} style={styles.card}>
    <Row gap="md">
      <Decoration>{leading}</Decoration>
      <Column fill>
        <ThemedText weight="semibold">{title}</ThemedText>
        {details.filter(Boolean).map((detail, index) => (
          <ThemedText key={index} variant="small" color="textSubtle">
            {detail}
          </ThemedText>
        ))}
        {chips && (
          <Row wrap gap="field" style={styles.chips}>
            {chips}
          </Row>
        )}
      </Column>
      <Icon name="chevron-right" size={24} />
    </Row>
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  chips: { paddingTop: spacing.field },
});

export default SummaryCard;
