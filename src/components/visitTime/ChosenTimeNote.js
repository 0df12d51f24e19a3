import useClinicTime from '../../hooks/useClinicTime';
import { FieldMessage, Icon, Row, ThemedText } from '../ui';

/** Keeps the chosen time, or its `error`, in view above the submit button. */
const ChosenTimeNote = ({ scheduledAt, error }) => {
  const { formatVisitTime } = useClinicTime();
  if (error || !scheduledAt) {
    return <FieldMessage error={error} />;
  }
  return (
    <Row role="status" justify="center">
      <Icon name="calendar-check" size={20} tone="accent" />
      <ThemedText weight="semibold" tone="accent">
        {formatVisitTime(scheduledAt)}
      </ThemedText>
    </Row>
  );
};

export default ChosenTimeNote;
