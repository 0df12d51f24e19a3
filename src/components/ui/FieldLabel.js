import Row from './Row';
import ThemedText from './ThemedText';

/** `note` follows the label, as in "(optional)". `detail` is at the far end of the line. */
const FieldLabel = ({ label, note, detail }) => (
  <Row wrap justify="space-between">
    <ThemedText variant="small" weight="semibold">
      {label}
      {Boolean(note) && (
        <ThemedText variant="small" color="textSubtle">{` ${note}`}</ThemedText>
      )}
    </ThemedText>
    {Boolean(detail) && (
      <ThemedText variant="small" color="textSubtle">
        {detail}
      </ThemedText>
    )}
  </Row>
);

export default FieldLabel;
