import useAnnouncement from '../../hooks/useAnnouncement';
import LeadingIcon from './LeadingIcon';
import Row from './Row';
import ThemedText from './ThemedText';

/** The line under a field: its `error` if it has one, else its `hint`. */
const FieldMessage = ({ error, hint }) => {
  useAnnouncement(error);

  if (error) {
    return (
      <Row role="alert" align="flex-start" gap="xs">
        <LeadingIcon name="alert-circle" tone="danger" />
        <ThemedText variant="small" weight="semibold" tone="danger">
          {error}
        </ThemedText>
      </Row>
    );
  }
  return hint ? (
    <ThemedText variant="small" color="textSubtle">
      {hint}
    </ThemedText>
  ) : null;
};

export default FieldMessage;
