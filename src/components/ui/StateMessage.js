import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Button from './Button';
import Column from './Column';
import IconTile from './IconTile';
import ThemedText from './ThemedText';

/** An empty or error state. `action` holds the props of the Button for the next step. */
const StateMessage = ({ icon, tone, title, message, action }) => (
  <Column align="center" gap="lg" style={styles.container}>
    <IconTile isRound icon={icon} tone={tone} size={76} />
    <Column gap="xs" style={styles.text}>
      <ThemedText role="heading" variant="heading" align="center">
        {title}
      </ThemedText>
      <ThemedText color="textSubtle" align="center">
        {message}
      </ThemedText>
    </Column>
    {action && <Button variant="outline" size="pill" {...action} />}
  </Column>
);

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
  text: { width: '100%', maxWidth: 320 },
});

export default StateMessage;
