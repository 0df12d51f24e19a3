import { StyleSheet } from 'react-native';
import { Column, ThemedText } from '../ui';

const TicketField = ({ label, value, variant = 'heading', align }) => (
  <Column accessible style={styles.field}>
    <ThemedText variant="small" color="textSubtle" align={align}>
      {label}
    </ThemedText>
    <ThemedText variant={variant} align={align}>
      {value}
    </ThemedText>
  </Column>
);

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});

export default TicketField;
